import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { keepAppOffline } from '@/device/offline';
import { DailyBackupProvider } from '@/state/daily-backup';
import { ShopContext, useShopQuery } from '@/state/shop';
import { UiProvider } from '@/ui/provider';
import { SheetGuard } from '@/widgets/sheet-guard';
import { AppLock } from './app-lock';
import { NotYet } from './not-yet';

export function OpenShop() {
  useEffect(() => void keepAppOffline().catch(console.warn), []);
  const shop = useShopQuery();
  if (!shop.data) return <NotYet {...shop} />;
  const started = shop.data.company !== null;
  return (
    <ShopContext value={shop.data}>
      <DailyBackupProvider>
        <AppLock>
          <UiProvider>
            <SheetGuard />
            <Stack key={shop.data.language} screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={started}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="editor" />
                <Stack.Screen name="bill" />
                <Stack.Screen name="product" />
                <Stack.Screen name="price-list" />
                <Stack.Screen name="company" />
                <Stack.Screen name="customers" />
                <Stack.Screen name="customer" />
                <Stack.Screen name="reports" />
                <Stack.Screen name="behind" />
                <Stack.Screen name="return" />
                <Stack.Screen name="import" />
              </Stack.Protected>
              <Stack.Protected guard={!started}>
                <Stack.Screen name="welcome" />
                <Stack.Screen name="first-business" />
              </Stack.Protected>
            </Stack>
          </UiProvider>
        </AppLock>
      </DailyBackupProvider>
    </ShopContext>
  );
}
