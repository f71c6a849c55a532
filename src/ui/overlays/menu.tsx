import { ActionRow } from '@/ui/controls/list';
import { present } from './present';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  detail?: string;
  /** Disables the item, and says why. */
  refusal?: string | null;
  danger?: boolean;
  run(): unknown;
}

/** Offers the items that are not `false`, and runs the chosen one once the menu has closed. */
export async function showMenu(title: string, items: (MenuItem | false)[]): Promise<void> {
  const chosen = await present<MenuItem>((onDone) => (
    <Sheet flush title={title} onClose={() => onDone(null)}>
      {items.map(
        (item, index) =>
          item && (
            <ActionRow
              key={index}
              title={item.label}
              detail={item.refusal ?? item.detail}
              disabled={Boolean(item.refusal)}
              danger={item.danger}
              onPress={() => onDone(item)}
            />
          ),
      )}
    </Sheet>
  ));
  await chosen?.run();
}
