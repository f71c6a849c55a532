import { changeSettings } from '@/data/business/settings';
import { ROLLS, type Printer } from '@/domain/sales/printer';
import { printStates } from '@/features/shared/print-state';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { useDatabase } from '@/state/database';
import { useBusiness, useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { Choices, Switch } from '@/ui/forms/choice';
import { Field } from '@/ui/forms/field';
import { Sheet } from '@/ui/overlays/sheet';
import { useAction } from '@/ui/use-action';
import { identify } from '../printable';
import { FindSheet } from './find-sheet';
import { print } from './queue';

/** Finds a receipt printer, or shows the settings of the one that is set up. */
export function PrinterSheet({ onClose }: { onClose(): void }) {
  const { printer } = useSetup().settings;
  const test = { testFor: useBusiness().name };
  const testState = printStates.useValue()[identify(test).key];
  const database = useDatabase();
  const write = useWrite();
  const keep = useAction((next: Printer | null) => write((tx) => changeSettings(tx, { printer: next })));
  if (!printer) return <FindSheet onFound={keep} onClose={onClose} />;

  const change = (changes: Partial<Printer>) => keep({ ...printer, ...changes });
  return (
    <Sheet
      title={printer.name || t('printing.printer.title')}
      onClose={onClose}
      footer={
        <Button
          icon="printer"
          label={t(testState === 'printing' ? 'printing.printing' : 'printing.printer.test')}
          onPress={() => print(database, test, { byTap: true })}
        />
      }
    >
      {typeof testState === 'object' && <Banner tone="warning" text={describeError(testState.error)} />}
      <Field label={t('printing.paper')}>
        <Choices
          label={t('printing.paper')}
          options={ROLLS.map((value) => ({ value, label: t(`printing.papers.${value}`) }))}
          value={printer.roll}
          onChange={(roll) => change({ roll })}
        />
      </Field>
      <Switch
        label={t('printing.printer.everyBill')}
        hint={t('printing.printer.everyBillHint')}
        value={printer.everyBill}
        onChange={(everyBill) => change({ everyBill })}
      />
      <Switch
        label={t('printing.printer.slow')}
        hint={t('printing.printer.slowHint')}
        value={printer.slow}
        onChange={(slow) => change({ slow })}
      />
      <Button kind="plain" label={t('printing.printer.remove')} onPress={() => keep(null)} />
    </Sheet>
  );
}
