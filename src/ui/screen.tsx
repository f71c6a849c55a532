import { router, useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { memo, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { DoubleTapShield } from '@/ui/controls/double-tap-shield';
import { Hideable, useCovered } from '@/ui/overlays/overlay';
import { FieldsScrollView, KeyboardSpace } from './keyboard';
import { layout, Row, Stack } from './layout';
import { Text, TextGrowth } from './text';
import { colors, growth, size, space } from './theme';

/** Goes back, or to Bills where there is no history, as on a page opened by its URL. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title: ReactNode;
  /** A line under the title. */
  detail?: string;
  /** Hides the Back button, as on a tab. */
  tab?: boolean;
  /** Lets the content take a wide window's whole width. */
  wide?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const Title = memo(function Title({ title, detail, tab }: Pick<Props, 'title' | 'detail' | 'tab'>) {
  return (
    <>
      {!tab && <IconButton icon="back" label={t('common.back')} onPress={goBack} />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          title
        )}
        {detail ? (
          <Text variant="smallLabel" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
});

function Frame({ title, detail, tab, wide, actions, children }: Omit<Props, 'footer'>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A tab bar at the bottom keeps clear of the phone's own buttons by itself.
  const tabBar = use(BottomTabBarHeightContext);
  const paddingBottom = tabBar ? 0 : bottom;
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom };
  return (
    <Hideable hidden={!useIsFocused()}>
      <View role="main" style={[styles.screen, safe]}>
        <TextGrowth value={growth.bar}>
          <Row gap="xs" style={[styles.header, !wide && layout.column, tab && styles.tabHeader]}>
            <Title title={title} detail={detail} tab={tab} />
            {actions}
          </Row>
        </TextGrowth>
        {children}
        <KeyboardSpace below={tabBar || bottom} />
      </View>
    </Hideable>
  );
}

function Footer({ wide, children }: { wide?: boolean; children: ReactNode }) {
  const covered = useCovered();
  const inView = useIsFocused() && !covered;
  return (
    <View style={styles.footer}>
      <Stack gap="s" style={[styles.footerContent, !wide && layout.column]}>
        <TextGrowth value={growth.footer}>{children}</TextGrowth>
      </Stack>
      {inView && <DoubleTapShield />}
    </View>
  );
}

/** For content that scrolls by itself, such as a list. */
export function Screen({ footer, children, ...frame }: Props) {
  return (
    <Frame {...frame}>
      <View style={[layout.fill, !frame.wide && layout.column]}>{children}</View>
      {footer && <Footer wide={frame.wide}>{footer}</Footer>}
    </Frame>
  );
}

export function ScrollScreen({ children, grey, ...screen }: Props & { grey?: boolean }) {
  return (
    <Screen {...screen}>
      <ScrollView tabIndex={0} style={grey && styles.grey} contentContainerStyle={styles.page}>
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Keeps both the field being typed in and the footer above the keyboard. */
export function FormScreen({ footer, children, ...frame }: Props) {
  return (
    <Frame {...frame}>
      <FieldsScrollView style={layout.pane}>
        <Stack gap="l" style={[layout.column, styles.form]}>
          {children}
        </Stack>
      </FieldsScrollView>

      <Footer>{footer}</Footer>
    </Frame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  header: { minHeight: size.mainAction, paddingHorizontal: space.xs },
  tabHeader: { paddingLeft: space.l },
  title: { flex: 1, alignItems: 'flex-start' },
  grey: { backgroundColor: colors.ground },
  page: { paddingBottom: space.l },
  form: { padding: space.l, paddingTop: space.s, paddingBottom: space.xl },
  footer: { backgroundColor: colors.white, borderTopWidth: 1, borderTopColor: colors.rule },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.s },
});
