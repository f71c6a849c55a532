import { router } from 'expo-router';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Message } from '@/ui/controls/status';
import { Screen } from '@/ui/screen';

export function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')}>
      <Message text={t('common.notHere')}>
        <Button label={t('common.goToBills')} onPress={() => router.replace('/')} />
      </Message>
    </Screen>
  );
}
