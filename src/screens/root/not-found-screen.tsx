import { router } from 'expo-router';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Message } from '@/ui/status';

export function NotFoundScreen() {
  return (
    <Screen title={t('common.appName')}>
      <Message text={t('common.notHere')}>
        <Button label={t('common.goToBills')} onPress={() => router.replace('/')} />
      </Message>
    </Screen>
  );
}
