import { joinWithDots } from '@/domain/base/format';
import type { ListReading } from '@/exchange/sheets/read-list';
import { samplesOf } from '@/exchange/sheets/survey';
import { t } from '@/i18n';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { showMenu } from '@/ui/overlays/menu';
import { useAction } from '@/ui/use-action';
import type { Importer, Role } from './importers';

type Column = ListReading<Role, never>['columns'][number];

interface Props {
  columns: Column[];
  roles: Importer<never, never>['roles'];
  /** The columns that the owner has been asked about, or has left out themselves. */
  isSettled(column: Column): boolean;
  onChoose(at: number, role: Role | null): void;
}

/** More than these would bury the preview. The rest are named with the other columns that are not used. */
const MOST_ASKED = 4;

const headingsOf = (columns: Column[]) => joinWithDots(...columns.map(({ heading }) => heading));

/** Names every filled column of the file, as used or not, and lets the owner say what one is. */
export function Columns({ columns, roles, isSettled, onChoose }: Props) {
  const unused = columns.filter(({ role }) => !role);
  const asked = unused
    .filter((column) => ['figures', 'phones'].includes(column.shape) && !isSettled(column))
    .slice(0, MOST_ASKED);
  const leftOut = unused.filter((column) => !asked.includes(column));
  const used = columns.filter(({ role }) => role);

  function chooseRole(column: Column) {
    const holder = (role: Role) => columns.find((other) => other.role === role && other !== column)?.heading;
    return showMenu(t('sheets.whatIs', { heading: column.heading }), [
      {
        label: t('sheets.readings.leaveOut'),
        detail: samplesOf(column),
        run: () => onChoose(column.at, null),
      },
      ...roles[column.shape === 'words' || column.shape === 'gstins' ? 'words' : 'figures'].map((role) => ({
        label: t(`sheets.roles.${role}`),
        detail: holder(role) && t('sheets.inPlaceOf', { heading: holder(role)! }),
        run: () => onChoose(column.at, role),
      })),
    ]);
  }
  const askAbout = useAction(chooseRole);
  const chooseAmong = useAction((title: string, these: Column[]) =>
    showMenu(
      title,
      these.map((column) => ({
        label: column.heading,
        detail: joinWithDots(column.role && t(`sheets.roles.${column.role}`), samplesOf(column)),
        run: () => chooseRole(column),
      })),
    ),
  );

  const arrow = <Icon name="right" color="secondary" />;
  const group = (title: string, these: Column[]) =>
    these.length > 0 && (
      <ActionRow
        title={title}
        detail={headingsOf(these)}
        right={arrow}
        onPress={() => chooseAmong(title, these)}
      />
    );
  return (
    <>
      {asked.map((column) => (
        <ActionRow
          key={column.at}
          title={t('sheets.whatIs', { heading: column.heading })}
          detail={t('sheets.notUsedYet', { samples: samplesOf(column) })}
          right={arrow}
          onPress={() => askAbout(column)}
        />
      ))}
      {group(t('sheets.unused'), leftOut)}
      {group(t('sheets.used'), used)}
    </>
  );
}
