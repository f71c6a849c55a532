import { archiveBusiness, deleteBusiness, listBusinesses } from '@/data/business/businesses';
import { AppError } from '@/domain/base/errors';
import { formatCount } from '@/domain/base/format';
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
  hasBooks: boolean;
  belongings: { products: number; drafts: number };
  onRemoving(): void;
}

function describeDeleting(belongings: Props['belongings']): string {
  const lines = (['products', 'drafts'] as const)
    .filter((what) => belongings[what] > 0)
    .map((what) =>
      t(`business.deletes.${what}`, { count: belongings[what], many: formatCount(belongings[what]) }),
    );
  return [...lines, t('business.deleteBody')].join('\n');
}

/** A business with bills, customers or payments can only be archived. */
export function RemoveBusiness({ id, name, archived, hasBooks, belongings, onRemoving }: Props) {
  const write = useWrite();
  const all = useRead(['businesses'], listBusinesses).data;
  const isOnly = all?.length === 1;
  const words = hasBooks ? 'archive' : 'delete';

  const remove = useAction(async () => {
    if (hasBooks && all?.every((other) => other.archived || other.id === id))
      throw new AppError('lastBusiness');
    const title = t(`business.${words}Title`, { name });
    const question = {
      title,
      body: hasBooks ? t('business.archiveBody') : describeDeleting(belongings),
      yes: t(`business.${words}`),
      no: t('business.keep'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write((tx) => (hasBooks ? archiveBusiness(tx, id) : deleteBusiness(tx, id)));
    onRemoving();
    // Without a business the app returns to its first run by itself.
    if (!isOnly) goBack();
  });

  return archived && hasBooks ? null : (
    <Button kind="danger" label={t(`business.${words}`)} onPress={remove} />
  );
}
