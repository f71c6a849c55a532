import { archiveBusiness, deleteBusiness, listBusinesses } from '@/data/business/businesses';
import { AppError } from '@/domain/base/errors';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { confirm } from '@/ui/overlays/dialog';
import { goBack } from '@/ui/screen';
import { useAction } from '@/ui/use-action';

interface Props {
  id: string;
  name: string;
  archived: boolean;
  hasBills: boolean;
  onRemoving(): void;
}

/** A business with bills can only be archived. */
export function RemoveBusiness({ id, name, archived, hasBills, onRemoving }: Props) {
  const write = useWrite();
  const all = useRead(['businesses'], listBusinesses).data;
  const isOnly = all?.length === 1;
  const words = hasBills ? 'archive' : 'delete';

  const remove = useAction(async () => {
    if (hasBills && all?.every((other) => other.archived || other.id === id))
      throw new AppError('lastBusiness');
    const title = t(`business.${words}Title`, { name });
    const question = {
      title,
      body: t(`business.${words}Body`),
      yes: t(`business.${words}`),
      no: t('business.keep'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write((tx) => (hasBills ? archiveBusiness(tx, id) : deleteBusiness(tx, id)));
    onRemoving();
    // Without a business the app returns to its first run by itself.
    if (!isOnly) goBack();
  });

  return archived && hasBills ? null : (
    <Button kind="danger" label={t(`business.${words}`)} onPress={remove} />
  );
}
