import { joinWithDots } from '@/domain/base/format';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { present } from '@/ui/overlays/present';
import { LookSheet } from './look-sheet';

export function LookRow() {
  const business = useBusiness();
  return (
    <ActionRow
      title={t('looks.title')}
      detail={joinWithDots(t(`looks.layouts.${business.layout}`), t(`looks.colours.${business.colour}`))}
      right={<Icon name="right" color="secondary" />}
      onPress={() => void present((onDone) => <LookSheet business={business} onDone={onDone} />)}
    />
  );
}
