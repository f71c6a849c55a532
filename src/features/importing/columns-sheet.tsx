import { useState } from 'react';
import { joinWithDots } from '@/domain/base/format';
import { findLayout } from '@/exchange/sheets/layout';
import { HEADING_ROWS, MAX_COLUMNS, type Sheet as Table } from '@/exchange/sheets/sheet';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { showMenu } from '@/ui/overlays/menu';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import type { ChosenRole, Importer } from './importers';
import type { SheetChoice } from './use-preview';

const LONGEST_SHOWN = 40;
const shortText = (cell: unknown) =>
  String(cell ?? '')
    .replace(/\s+/g, ' ')
    .slice(0, LONGEST_SHOWN);

const columnLetters = (at: number): string =>
  (at < 26 ? '' : columnLetters(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

/** Each column that holds anything, with its heading and first values. */
function columnsOf({ sheet, layout: { headingRow, headings } }: SheetChoice) {
  const rows = sheet.rows.slice(headingRow + 1, headingRow + 1 + HEADING_ROWS);
  return Array.from({ length: MAX_COLUMNS }, (_, at) => ({
    at,
    heading: shortText(headings[at]),
    sample: rows
      .map((cells) => shortText(cells[at]))
      .filter(Boolean)
      .slice(0, 3)
      .join(', '),
  }))
    .filter(({ heading, sample }) => heading || sample)
    .map(({ at, heading, sample }) => ({
      at,
      sample,
      name: heading || t('sheets.column', { letter: columnLetters(at) }),
    }));
}

/** The headings of the columns in use. */
export function describeColumns(choice: SheetChoice, roles: ChosenRole[]): string {
  const columns = columnsOf(choice);
  return joinWithDots(
    ...roles.map((role) => columns.find(({ at }) => at === choice.layout.columns[role])?.name),
  );
}

interface Props extends Answers<SheetChoice> {
  importer: Pick<Importer<unknown, never>, 'list' | 'roles'>;
  sheets: Table[];
  initial: SheetChoice;
}

export function ColumnsSheet({ importer, sheets, initial, onDone }: Props) {
  const [choice, setChoice] = useState(initial);
  const columns = columnsOf(choice);
  const chevron = <Icon name="right" color="secondary" />;

  function assign(role: ChosenRole, column: number | undefined) {
    const others = Object.entries(choice.layout.columns).filter(([, at]) => at !== column);
    setChoice({
      ...choice,
      layout: { ...choice.layout, columns: { ...Object.fromEntries(others), [role]: column } },
    });
  }

  const chooseColumn = (role: ChosenRole) =>
    showMenu(t(`sheets.roles.${role}`), [
      ...columns.map(({ at, name, sample }) => ({
        label: name,
        detail: sample,
        run: () => assign(role, at),
      })),
      { label: t('sheets.noColumn'), run: () => assign(role, undefined) },
    ]);

  const chooseSheet = () =>
    showMenu(
      t('sheets.sheet'),
      sheets.map((sheet) => ({
        label: sheet.name,
        run: () => setChoice({ sheet, layout: findLayout(sheet.rows, importer.list) }),
      })),
    );

  return (
    <Sheet
      flush
      title={t('sheets.columns')}
      onClose={() => onDone(choice)}
      footer={<Button label={t('common.done')} onPress={() => onDone(choice)} />}
    >
      {sheets.length > 1 && (
        <ActionRow
          title={t('sheets.sheet')}
          detail={choice.sheet.name}
          right={chevron}
          onPress={chooseSheet}
        />
      )}
      {importer.roles.map((role) => {
        const column = columns.find(({ at }) => at === choice.layout.columns[role]);
        return (
          <ActionRow
            key={role}
            title={t(`sheets.roles.${role}`)}
            detail={column ? joinWithDots(column.name, column.sample) : t('sheets.noColumn')}
            right={chevron}
            onPress={() => chooseColumn(role)}
          />
        );
      })}
    </Sheet>
  );
}
