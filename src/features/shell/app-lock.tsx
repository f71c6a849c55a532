import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHiddenFromRecentApps } from '@/device/system/recent-apps';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Banner, Message } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { Hideable } from '@/ui/overlays/overlay';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/theme';
import { useHardwareBack } from '@/ui/use-hardware-back';
import { useAppLock, type LockProblem } from './use-app-lock';

/** Covers the app and does not close it, so a bill being typed is still there afterwards. */
export function AppLock({ children }: { children: ReactNode }) {
  const { locked, problem, unlock } = useAppLock();
  const away = useHiddenFromRecentApps(useSetup().settings.appLock);
  return (
    <View style={layout.fill}>
      <Hideable hidden={locked}>{children}</Hideable>
      {locked && <LockScreen problem={problem} onUnlock={unlock} />}
      {away && !locked && (
        <View style={[styles.cover, layout.centred]}>
          <Message icon="lock" text={t('safety.lock.title')} />
        </View>
      )}
    </View>
  );
}

function LockScreen({ problem, onUnlock }: { problem: LockProblem; onUnlock(): void }) {
  useEffect(() => Keyboard.dismiss(), []);
  // Back would otherwise reach the screens underneath.
  useHardwareBack(() => BackHandler.exitApp());
  return (
    <SafeAreaView role="main" style={styles.cover}>
      <ScrollView contentContainerStyle={[layout.column, styles.page]}>
        <Message icon="lock" text={t('safety.lock.locked')} />
        {problem && <Banner tone="warning" text={t(`safety.lock.${problem}`)} />}
        <Text variant="small" align="center">
          {t('safety.lock.wayIn')}
        </Text>
      </ScrollView>
      <Stack style={[layout.column, styles.footer]}>
        <Button label={t('safety.lock.unlock')} onPress={onUnlock} />
      </Stack>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.white },
  page: { flexGrow: 1, justifyContent: 'center', gap: space.l, padding: space.l },
  footer: { padding: space.l },
});
