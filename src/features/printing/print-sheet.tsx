import { useState } from 'react';
import type { PrintChoice } from '@/documents/html/bill-html';
import type { BillView } from '@/documents/views/bill-view';
import { joinWithDots } from '@/domain/base/format';
import { COPIES, PAPERS, type Copy, type Paper } from '@/domain/sales/paper';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/forms/choice';
import { Field } from '@/ui/forms/field';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';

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
        <Field label={t('printing.copy')} hint={joinWithDots(...copies.map((copy) => copyLabels[copy]))}>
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
