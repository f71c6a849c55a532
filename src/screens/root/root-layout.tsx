import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { listenForBrowserBack } from '@/device/leave-guard';
import { keepAppOffline } from '@/device/offline';
import { t } from '@/i18n';
import { DatabaseProvider, useStartup } from '@/state/database';
import { applyLanguage } from '@/state/language';
import { ShopContext, useShopQuery } from '@/state/shop';
import { layout } from '@/ui/layout';
import { UiProvider } from '@/ui/provider';
import { Message, Pending } from '@/ui/status';
import { SheetGuard } from '@/widgets/sheet-guard';

listenForBrowserBack();
// Until the owner's own choice has been read.
applyLanguage(null);

export function RootLayout() {
  const startup = useStartup();
  if (startup.stage === 'open') {
    return (
      <DatabaseProvider database={startup.database}>
        <OpenShop />
      </DatabaseProvider>
    );
  }
  if (startup.stage === 'failed') return <NotYet error={startup.error} refetch={startup.retry} />;
  return <NotYet text={startup.stage === 'waitingForOtherTab' ? t('common.otherTab') : undefined} />;
}

function NotYet({
  text,
  error,
  refetch = () => undefined,
}: {
  text?: string;
  error?: unknown;
  refetch?(): unknown;
}) {
  return (
    <View role="main" style={[layout.fill, layout.centred]}>
      {text ? <Message text={text} /> : <Pending error={error} refetch={refetch} />}
    </View>
  );
}

function OpenShop() {
  useEffect(() => void keepAppOffline().catch(console.warn), []);
  const shop = useShopQuery();
  if (!shop.data) return <NotYet {...shop} />;
  const started = shop.data.company !== null;
  return (
    <ShopContext value={shop.data}>
      <UiProvider>
        <SheetGuard />
        <Stack key={shop.data.language} screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={started}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="editor" />
            <Stack.Screen name="bill" />
            <Stack.Screen name="product" />
            <Stack.Screen name="company" />
            <Stack.Screen name="customers" />
            <Stack.Screen name="customer" />
            <Stack.Screen name="reports" />
            <Stack.Screen name="behind" />
            <Stack.Screen name="return" />
          </Stack.Protected>
          <Stack.Protected guard={!started}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="first-business" />
          </Stack.Protected>
        </Stack>
      </UiProvider>
    </ShopContext>
  );
}
