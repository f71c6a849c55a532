import { createStore } from '@/ui/store';

/** The close handlers of the sheets that hold unsaved text, topmost last. Each asks before it closes its sheet. */
export const unsavedSheets = createStore<(() => void)[]>([]);
