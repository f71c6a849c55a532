import { z } from 'zod';
import { dayField, refuse } from './fields';

export const periodForm = z.object({ from: dayField, to: dayField }).superRefine(({ from, to }, context) => {
  if (typeof from === 'string' && typeof to === 'string' && to < from)
    refuse(context, 'to', 'periodBackwards');
});
