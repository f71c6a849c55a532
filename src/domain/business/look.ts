export const LAYOUTS = ['standard', 'boxed', 'compact'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const COLOURS = ['green', 'blue', 'maroon', 'purple', 'orange', 'black'] as const;
export type Colour = (typeof COLOURS)[number];

/** How a bill is drawn. A business chooses one, and each bill keeps the one that it was saved with. */
export interface Look {
  layout: Layout;
  colour: Colour;
}

export const DEFAULT_LOOK: Look = { layout: 'standard', colour: 'green' };

export const lookOf = ({ layout, colour }: Look): Look => ({ layout, colour });
