import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { takeUpdate } from '@/device/system/offline';
import { PrepareWhenIdle } from '@/features/later';
import { PlaceholderScreen } from '@/features/shared/placeholder-screen';
import { PrintStage } from '@/features/shared/print-state';
import { DailyBackupProvider } from '@/state/daily-backup';
import { SetupContext, useSetupQuery } from '@/state/setup';
import { UiProvider } from '@/ui/provider';
import { AppLock } from './app-lock';
import { SheetGuard } from './sheet-guard';

export function AppNavigator() {
  useEffect(() => void takeUpdate().catch(console.warn), []);
  const setup = useSetupQuery();
  if (!setup.data) return <PlaceholderScreen {...setup} />;
  const started = setup.data.business !== null;
  return (
    <SetupContext value={setup.data}>
      <DailyBackupProvider>
        <AppLock>
          <UiProvider>
            <SheetGuard />
            <Stack key={setup.data.language} screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={started}>
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="editor" />
                <Stack.Screen name="bill" />
                <Stack.Screen name="product" />
                <Stack.Screen name="price-list" />
                <Stack.Screen name="business" />
                <Stack.Screen name="customers" />
                <Stack.Screen name="customer" />
                <Stack.Screen name="sending" />
                <Stack.Screen name="monthly" />
                <Stack.Screen name="reports" />
                <Stack.Screen name="drilldown" />
                <Stack.Screen name="return" />
                <Stack.Screen name="stock" />
                <Stack.Screen name="shelf-count" />
                <Stack.Screen name="purchases" />
                <Stack.Screen name="running-low" />
                <Stack.Screen name="suppliers" />
                <Stack.Screen name="cash-book" />
                <Stack.Screen name="entries" />
                <Stack.Screen name="shop-report" />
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
      <PrintStage />
      <PrepareWhenIdle />
    </SetupContext>
  );
}
