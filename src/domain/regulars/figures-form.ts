import { z } from 'zod';
import { amountField, requiredField } from '@/domain/base/fields';
import { parseQuantity } from '@/domain/base/typed-numbers';

export const figuresForm = z.object({
  lines: z.array(z.object({ qtyMilli: requiredField(parseQuantity), ratePaise: amountField })),
  fromNowOn: z.boolean(),
});
