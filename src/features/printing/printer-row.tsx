import { joinWithDots } from '@/domain/base/format';
import { t } from '@/i18n';
import { loadLater } from '@/state/later';
import { useSetup } from '@/state/setup';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';

/** The row of Settings that opens the receipt printer's set-up. */
export function PrinterRow() {
  const { printer } = useSetup().settings;
  const open = useAction(async () => {
    const { PrinterSheet } = await loadLater();
    await present((onDone) => <PrinterSheet onClose={() => onDone(null)} />);
  });
  return (
    <ActionRow
      title={t('printing.printer.title')}
      detail={
        printer
          ? joinWithDots(printer.name, t(`printing.papers.${printer.roll}`))
          : t('printing.printer.hint')
      }
      right={<Icon name="right" color="secondary" />}
      onPress={open}
    />
  );
}
