import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { FieldsScrollView } from '@/ui/keyboard';
import { layout, Row, Stack, useWide } from '@/ui/layout';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, size, space } from '@/ui/theme';
import { Overlay } from './overlay';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For rows that run from edge to edge. */
  flush?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, flush, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Overlay
      title={title}
      onDismiss={onClose}
      placement={wide ? 'center' : 'flex-end'}
      style={[styles.sheet, wide ? styles.floating : { paddingBottom: bottom }]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="title" style={layout.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <FieldsScrollView tabIndex={0} style={styles.scroll}>
        {flush ? (
          <View style={styles.rows}>{children}</View>
        ) : (
          <Stack gap="m" style={styles.content}>
            {children}
          </Stack>
        )}
      </FieldsScrollView>
      {footer && (
        <Stack gap="s" style={styles.footer}>
          <TextGrowth value={growth.footer}>{footer}</TextGrowth>
        </Stack>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  floating: { marginBottom: space.l, borderRadius: radius.card, overflow: 'hidden' },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.xs },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: space.l, paddingBottom: space.l },
  rows: { paddingBottom: space.s },
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
