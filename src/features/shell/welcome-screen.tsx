import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useImportBackup } from '@/features/backup';
import { useResumeBusinessForm } from '@/features/business';
import { LanguageChoice } from '@/features/settings';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { layout, Row, Stack } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

const PROMISES = ['welcome.gst', 'welcome.share', 'welcome.private'] as const;

export function WelcomeScreen() {
  useResumeBusinessForm('/first-business');
  const importBackup = useImportBackup();
  return (
    <ScrollScreen
      tab
      title={t('common.appName')}
      footer={
        <Stack gap="s">
          <Button label={t('welcome.create')} onPress={() => router.navigate('/first-business')} />
          <Button kind="tinted" label={t('backup.import')} onPress={importBackup} />
        </Stack>
      }
    >
      <Stack style={layout.gutter}>
        <LanguageChoice />
      </Stack>
      <Stack gap="l" style={styles.card}>
        <Icon name="bill" color="primary" size={56} />
        <Text variant="total" color="primary">
          {t('welcome.headline')}
        </Text>
        {PROMISES.map((promise) => (
          <Row key={promise} style={layout.top}>
            <Icon name="check" color="primary" />
            <Text style={layout.fill}>{t(promise)}</Text>
          </Row>
        ))}
      </Stack>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: {
    margin: space.l,
    marginTop: space.s,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
