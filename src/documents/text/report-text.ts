import { closingView, type ClosingFigures } from '@/documents/views/closing-view';
import { message, rowText } from './message';

/** The day's closing summary, or that of any period, as a message. */
export function summaryText(report: ClosingFigures, businessName: string): string {
  const { period, sales, salesDetails, takings, outstanding } = closingView(report, businessName);
  return message(
    [businessName, period],
    [`*${rowText(sales)}*`, ...salesDetails],
    takings.map(rowText),
    outstanding.map(rowText),
  );
}
