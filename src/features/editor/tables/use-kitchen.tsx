import { kitchenView, type DishView, type KitchenView } from '@/documents/views/kitchen-view';
import { joinWithDots } from '@/domain/base/format';
import { dishesOf, hasForgottenDish, newForKitchen } from '@/domain/sales/tables';
import { PrintButton, usePrint, useWhenPrinted } from '@/features/printing';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Row, Stack } from '@/ui/layout';
import { notify, withdrawUndo } from '@/ui/overlays/notice';
import { present, type Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { DraftActions } from '../use-draft';

/**
 * Sends what is new, and says whether it went. An order counts as sent only once it has printed or the owner says
 * so, so a printer that is off loses none.
 */
export function useKitchen(actions: DraftActions) {
  const print = usePrint();

  async function send(): Promise<boolean> {
    const ordered = actions.current();
    const order = newForKitchen(ordered);
    if (!order) {
      notify(t('kitchen.nothingNew'));
      return true;
    }
    const kitchen = kitchenView(order);
    print?.({ kitchen });
    const sent = await present<true>((onDone) => <KitchenSheet kitchen={kitchen} onDone={onDone} />);
    // A "Try again" left from a failed print would send the order without this bill knowing.
    withdrawUndo();
    if (!sent || actions.current().id !== ordered.id) return false;
    actions.change({ sentToKitchen: dishesOf(ordered) });
    return true;
  }

  return {
    send: useAction(send),
    /** Once a bill is saved, a dish that was added after its last slip could reach the kitchen no more. */
    beforeSaving: async () => !hasForgottenDish(actions.current()) || send(),
  };
}

function KitchenSheet({ kitchen, onDone }: { kitchen: KitchenView } & Answers<true>) {
  const printing = useWhenPrinted({ kitchen }, () => onDone(true));
  return (
    <Sheet
      title={joinWithDots(t('kitchen.title'), kitchen.table)}
      // Closed now, the slip would come out and still count as unsent.
      onClose={() => printing || onDone(null)}
      footer={
        <>
          <PrintButton what={{ kitchen }} />
          {!printing && <Button label={t('kitchen.told')} onPress={() => onDone(true)} />}
        </>
      }
    >
      <Dishes dishes={kitchen.cook} />
      {kitchen.cancel.length > 0 && (
        <Text variant="strong" color="error">
          {t('kitchen.cancel')}
        </Text>
      )}
      <Dishes dishes={kitchen.cancel} />
    </Sheet>
  );
}

function Dishes({ dishes }: { dishes: DishView[] }) {
  return dishes.map(({ name, quantity, note }, index) => (
    <Row key={index}>
      <Stack gap="xs" style={layout.fill}>
        <Text variant="label">{name}</Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Stack>
      <Text variant="strong">{quantity}</Text>
    </Row>
  ));
}
