// In a tight column of short prices, the detecting model marks several rows as one patch.
import { turn } from '@/domain/scanning/label-text';
import type { TextBox } from './text-boxes';

/** A box's place and size on a page whose rows run at `angle`. */
function levelled(box: TextBox, angle: number) {
  const isAcross = Math.abs(Math.cos(box.angle - angle)) < 0.7;
  const [width, height] = isAcross ? [box.thickness, box.length] : [box.length, box.thickness];
  return { box, ...turn(box.centre, -angle, { x: 0, y: 0 }), width, height, isAcross };
}

/** Cuts each such patch into a box for every name that stands to its left. `up` is the direction of the rows. */
export function withStacksCut(boxes: TextBox[], up: number): TextBox[] {
  const all = boxes.map((box) => levelled(box, up));
  return all.flatMap((stack) => {
    const names = all.filter(
      ({ x, y, width, height, isAcross }) =>
        !isAcross &&
        width > 2.5 * height &&
        x < stack.x &&
        Math.abs(y - stack.y) < stack.height / 2 + height &&
        stack.height > 1.4 * height &&
        stack.width < 4 * height,
    );
    const nearest = names.sort((a, b) => b.x + b.width / 2 - (a.x + a.width / 2))[0];
    const rows = names
      .filter(({ x, width }) => nearest && Math.abs(x - nearest.x) < (width + nearest.width) / 2)
      .map((name) => ({ name, y: name.y + (stack.x - name.x) * Math.tan(name.box.angle - up) }))
      .filter(({ name, y }) => Math.abs(y - stack.y) < (stack.height - name.height / 2) / 2)
      .sort((a, b) => a.y - b.y);
    if (rows.length < 2) return stack.box;

    // A row of prices seldom lies exactly on its name's, but the rows are evenly spaced.
    const pitch = (rows.at(-1)!.y - rows[0]!.y) / (rows.length - 1);
    const lean = stack.isAcross ? Math.tan(stack.box.angle - up - Math.PI / 2) : 0;
    return rows.map(({ name }, index) => {
      const down = (index - (rows.length - 1) / 2) * pitch;
      return {
        centre: turn({ x: stack.x - down * lean, y: stack.y + down }, up, { x: 0, y: 0 }),
        length: stack.width,
        thickness: Math.min(name.height, 1.25 * pitch),
        angle: name.box.angle,
      };
    });
  });
}
