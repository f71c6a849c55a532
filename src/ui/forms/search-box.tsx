import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { t } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Touchable } from '@/ui/controls/touchable';
import { Text } from '@/ui/text';
import { colors, font, scalableSize, radius, size, space, type } from '@/ui/theme';

interface Props extends Omit<TextInputProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  label: string;
  value: string;
  onChangeText(text: string): void;
  onGrey?: boolean;
  right?: ReactNode;
}

export function SearchBox({ label, onGrey, right, style, ...input }: Props) {
  return (
    <View style={[styles.box, onGrey && styles.onGrey, style]}>
      <Icon name="search" color="secondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        {...input}
        style={styles.input}
      />
      {input.value ? (
        <IconButton
          icon="close"
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      ) : (
        right
      )}
    </View>
  );
}

const TYPING_PAUSE_MS = 100;

/**
 * A search box that reports its text only after a pause, so that each letter redraws the box and not the list
 * under it.
 */
export function ListSearch({
  onSearch,
  ...box
}: Pick<Props, 'label' | 'right'> & { onSearch(query: string): void }) {
  const [typed, setTyped] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);
  return <SearchBox {...box} value={typed} onChangeText={setTyped} />;
}

/** A button that looks like the search box that it opens. */
export function SearchButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={[styles.box, styles.onGrey, styles.button]}>
      <Icon name="search" color="secondary" />
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radius.round,
    backgroundColor: colors.ground,
  },
  onGrey: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.softOutline },
  button: { flex: 1, gap: space.xs, paddingLeft: space.s, justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
  // The caret shows where the focus is.
  input: {
    ...font,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    fontSize: scalableSize(type.body.fontSize),
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
