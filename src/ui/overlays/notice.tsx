import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { createStore } from '@/ui/store';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, size, space } from '@/ui/theme';

interface Notice {
  text: string;
  failure?: boolean;
  action?: { label: string; onPress(): void };
}

const shown = createStore<Notice | null>(null);

/** Shows a short message that goes away by itself and blocks nothing. */
export function notify(text: string, action?: Notice['action']): void {
  shown.set({ text, action });
}

export function showError(error: unknown): void {
  shown.set({ text: describeError(error), failure: true });
}

export function withdrawUndo(): void {
  if (shown.get()?.action) shown.set(null);
}

export function NoticeHost() {
  const pathname = usePathname();
  // An error is dismissed on leaving the screen where it happened.
  useEffect(() => () => void (shown.get()?.failure && shown.set(null)), [pathname]);
  const notice = shown.useValue();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => shown.set(null), notice.failure ? 8000 : notice.action ? 5000 : 3000);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const { text, failure, action } = notice;
  // At the top, where neither the keyboard nor the thumb is. A failure covers the header, to leave its remedy in view.
  // A tap dismisses a notice, and does not reach what it hides.
  return (
    <View
      // eslint-disable-next-line no-restricted-syntax -- A phone is told above, and would read it twice.
      role={failure ? 'alert' : 'status'}
      style={[styles.frame, { top: top + (failure ? space.xs : size.mainAction) }]}
    >
      <TextGrowth value={growth.footer}>
        <Row style={[styles.notice, !action && styles.closable, failure && styles.failure]}>
          <Text color="white" style={[layout.fill, styles.text]}>
            {text}
          </Text>
          <Touchable aria-label={t('common.dismiss')} style={styles.dismiss} onPress={() => shown.set(null)}>
            {!action && <Icon name="close" color="white" size={20} />}
          </Touchable>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                shown.set(null);
                action.onPress();
              }}
            >
              <Text variant="strong" color="tint">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Row>
      </TextGrowth>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: size.column,
    minHeight: size.touch,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
  closable: { paddingRight: size.touch },
  failure: { backgroundColor: colors.error },
  dismiss: { position: 'absolute', inset: 0, alignItems: 'flex-end', paddingRight: space.m },
  text: { paddingVertical: space.s },
  action: { alignItems: 'flex-end' },
});
