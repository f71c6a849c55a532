import type { StyleProp, ViewStyle } from 'react-native';
import { printStates } from '@/features/shared/print-state';
import { t } from '@/i18n';
import { Button, type ButtonKind } from '@/ui/controls/button';
import { identify, type Printable } from './printable';
import { usePrint } from './use-printer';

interface Props {
  what: Printable;
  label?: string;
  kind?: ButtonKind;
  style?: StyleProp<ViewStyle>;
}

/** Prints on the receipt printer, and shows how that went. Without one, it is not there. */
export function PrintButton({ what, label = t('printing.print'), kind = 'outlined', style }: Props) {
  const print = usePrint();
  const state = printStates.useValue()[identify(what).key];
  if (!print) return null;
  const failed = typeof state === 'object';
  return (
    <Button
      kind={failed ? 'danger' : kind}
      icon="printer"
      label={failed ? t('common.tryAgain') : state ? t('printing.printing') : label}
      onPress={() => print(what)}
      style={style}
    />
  );
}
