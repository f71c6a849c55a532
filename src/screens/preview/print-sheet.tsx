import { useState } from 'react';
import type { PrintChoice } from '@/documents/bill-html';
import type { BillView } from '@/documents/bill-view';
import { dotted } from '@/domain/format';
import { COPIES, PAPERS, type Copy, type Paper } from '@/domain/paper';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choice';
import { Field } from '@/ui/field';
import type { Answers } from '@/ui/present';
import { Sheet } from '@/ui/sheet';

interface Props extends Answers<PrintChoice> {
  view: BillView;
  lastPaper: Paper;
}

export function PrintSheet({ view: { number, copyLabels }, lastPaper, onDone }: Props) {
  const [paper, setPaper] = useState(lastPaper);
  const [which, setWhich] = useState<Copy | 'all'>('original');
  const copies = which === 'all' ? COPIES : [which];
  return (
    <Sheet
      title={t('printing.title', { number })}
      onClose={() => onDone(null)}
      footer={<Button label={t('printing.print')} onPress={() => onDone({ paper, copies })} />}
    >
      <Field label={t('printing.paper')} hint={t('printing.paperHint')}>
        <Choices
          label={t('printing.paper')}
          options={PAPERS.map((value) => ({ value, label: t(`printing.papers.${value}`) }))}
          value={paper}
          onChange={setPaper}
        />
      </Field>
      {copyLabels && (
        <Field label={t('printing.copy')} hint={dotted(...copies.map((copy) => copyLabels[copy]))}>
          <Choices
            label={t('printing.copy')}
            options={[...COPIES, 'all' as const].map((value) => ({
              value,
              label: t(`printing.copies.${value}`),
            }))}
            value={which}
            onChange={setWhich}
          />
        </Field>
      )}
    </Sheet>
  );
}
