import { archiveCompany, deleteCompany, listCompanies } from '@/data/companies';
import { AppError } from '@/domain/errors';
import { t } from '@/i18n';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/dialog';
import { goBack } from '@/ui/screen';
import { useAction } from '@/ui/use-action';

interface Props {
  id: string;
  name: string;
  archived: boolean;
  hasBills: boolean;
  onRemoving(): void;
}

/** A company with bills can only be archived. */
export function RemoveCompany({ id, name, archived, hasBills, onRemoving }: Props) {
  const write = useWrite();
  const all = useRead(['companies'], listCompanies).data;
  const isOnly = all?.length === 1;
  const words = hasBills ? 'archive' : 'delete';

  const remove = useAction(async () => {
    if (hasBills && all?.every((other) => other.archived || other.id === id))
      throw new AppError('lastCompany');
    const title = t(`company.${words}Title`, { name });
    const question = {
      title,
      body: t(`company.${words}Body`),
      yes: t(`company.${words}`),
      no: t('company.keep'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    await write((tx) => (hasBills ? archiveCompany(tx, id) : deleteCompany(tx, id)));
    onRemoving();
    // Without a company the app returns to its first run by itself.
    if (!isOnly) goBack();
  });

  return archived && hasBills ? null : (
    <Button kind="danger" label={t(`company.${words}`)} onPress={remove} />
  );
}
