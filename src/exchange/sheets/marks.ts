// 1.250 may be 1250 or 1.25. So may 1,250, in a file that writes 42,50 elsewhere.
import { AppError, attempt } from '@/domain/base/errors';
import { formatCount } from '@/domain/base/format';
import { remembered } from '@/domain/importing/matching';
import type { Ask } from '@/domain/importing/questions';
import { dotsIn, withMarkAs } from './cells';
import { quoted, SAMPLED_ROWS, type Cell } from './sheet';

const ONE_COMMA = /^[-₹ ]*([1-9]\d{0,2}),(\d{3})( ?\p{L}+)?$/u;
const MEASURED = ['price', 'cost', 'inStock', 'warnAt', 'quantity', 'opening', 'advance', 'billed'];

/** Makes a function that parses a cell, once the rest of its column or the owner has settled what its mark means. */
export function newMarkSettler<Role extends string>(column: (role: Role) => Cell[], ask: Ask) {
  const dotsOf = remembered((role: string) => {
    const marked = column(role as Role).filter((cell) => typeof cell === 'string' && /[.,]/.test(cell));
    return dotsIn(marked.slice(0, SAMPLED_ROWS));
  });

  return <T>(role: Role, cell: Cell, parse: (cell: Cell) => T, name: () => string): T => {
    function settled(topic: 'dots' | 'commas', doubt: AppError): T {
      const { grouped = '', decimal } = doubt.params;
      const meaning =
        (topic === 'dots' ? dotsOf(role) : null) ??
        ask(topic, () => ({
          about: quoted(cell),
          readings: [
            { answer: 'decimal', example: `${name()}: ${decimal}` },
            { answer: 'thousands', example: `${name()}: ${formatCount(grouped)}` },
          ],
        }));
      if (!meaning) throw doubt;
      return parse(withMarkAs(cell, meaning));
    }

    const [, whole, rest] =
      (typeof cell === 'string' && MEASURED.includes(role) && ONE_COMMA.exec(cell)) || [];
    if (whole && (dotsOf(role) ?? dotsOf('price')) === 'thousands') {
      const params = { grouped: whole + rest, decimal: Number(`${whole}.${rest}`) };
      return settled('commas', new AppError('rowAmbiguous', { params }));
    }
    const value = attempt(() => parse(cell));
    if (!(value instanceof AppError)) return value;
    if (value.code !== 'rowAmbiguous') throw value;
    return settled('dots', value);
  };
}
