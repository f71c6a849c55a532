import { useState } from 'react';
import { draftOf, sameDraft } from '@/domain/sales/draft';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import type { EditorStart } from './editor-start';
import type { DraftActions } from './use-draft';

/** Says that the editor did not open on the saved bill, but on changes to it that were never saved. */
export function UnfinishedEdit({
  start: { revising, draft },
  actions,
}: {
  start: EditorStart;
  actions: DraftActions;
}) {
  const [shown, setShown] = useState(() => revising !== null && !sameDraft(draft, draftOf(revising)));
  if (!shown || !revising) return null;

  function startAgain() {
    if (revising) actions.replace(draftOf(revising));
    setShown(false);
  }

  return (
    <Stack style={layout.inset}>
      <Banner tone="warning" text={t('editor.unfinishedEdit', { number: revising.number })}>
        <Button kind="outlined" label={t('editor.startAgain')} onPress={startAgain} />
      </Banner>
    </Stack>
  );
}
