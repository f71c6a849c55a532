import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';

const TONES = {
  good: { ink: 'primary', ground: colors.tint },
  warning: { ink: 'warning', ground: colors.warningTint },
  bad: { ink: 'error', ground: colors.errorTint },
  neutral: { ink: 'secondary', ground: colors.ground },
} as const;

export type Tone = keyof typeof TONES;

/** A status, in words as well as in colour. */
export function Badge({ label, tone, large }: { label: string; tone: Tone; large?: boolean }) {
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: TONES[tone].ground }]}>
      <Text variant={large ? 'strong' : 'smallLabel'} color={TONES[tone].ink}>
        {label}
      </Text>
    </View>
  );
}

/** Something to know before going on. Its children are what can be done about it. */
export function Banner({ text, tone, children }: { text: string; tone: Tone; children?: ReactNode }) {
  return (
    <Stack gap="s" style={[styles.banner, { backgroundColor: TONES[tone].ground }]}>
      <Text variant="smallLabel" color={TONES[tone].ink}>
        {text}
      </Text>
      {children}
    </Stack>
  );
}

/** Fills a place that has nothing else to show, and says what to do next. */
export function Message({ icon, text, children }: { icon?: IconName; text: string; children?: ReactNode }) {
  return (
    <Stack gap="m" style={[layout.centred, styles.message]}>
      {icon && (
        <View style={styles.emblem}>
          <Icon name={icon} color="primary" size={32} />
        </View>
      )}
      <Text color="secondary" align="center">
        {text}
      </Text>
      {children}
    </Stack>
  );
}

/** A spinner while a read is running, or its error with Try again. */
export function Pending({ error, refetch }: { error: unknown; refetch(): unknown }) {
  if (!error)
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.message} />
    );
  return (
    <Message text={describeError(error)}>
      <Button kind="tinted" label={t('common.tryAgain')} onPress={refetch} />
    </Message>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.s, borderRadius: radius.control },
  large: { paddingHorizontal: space.m, paddingVertical: space.xs + 2 },
  banner: { padding: space.m, borderRadius: radius.control },
  message: { padding: space.xl },
  emblem: { padding: space.l, borderRadius: radius.round, backgroundColor: colors.tint },
});
