import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, size, space } from '@/ui/theme';
import { Pending } from './status';
import { Touchable } from './touchable';

interface RowProps {
  title: string;
  detail?: string;
  /** Its accessible name, where the title and the detail together would not do. */
  label?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Puts `right` under the words. */
  stacked?: boolean;
  danger?: boolean;
  /** A disabled row should say why in `detail`. */
  disabled?: boolean;
  onPress(): void;
}

export function ListRow({ title, detail, label, left, right, stacked, danger, disabled, onPress }: RowProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={label && detail}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {left}
      <View style={layout.fill}>
        <Text variant="label" color={disabled ? 'secondary' : danger ? 'error' : 'ink'} numberOfLines={2}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
        {stacked && (
          <Row wrap style={layout.between}>
            {right}
          </Row>
        )}
      </View>
      {right && !stacked && <Stack style={styles.right}>{right}</Stack>}
    </Touchable>
  );
}

/** A row whose accessible name is its title alone. */
export function ActionRow(props: Omit<RowProps, 'label'>) {
  return <ListRow {...props} label={props.title} />;
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="smallLabel" color="secondary" style={styles.heading}>
      {children}
    </Text>
  );
}

export interface Paged<Item> {
  /** Undefined until the first page has been read. */
  rows: Item[] | undefined;
  error: unknown;
  refetch(): unknown;
  readMore(): void;
}

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  paged: Paged<Item>;
  empty: ReactElement | null;
}

export function PagedList<Item extends { id: string }>({ paged, empty, ...list }: ListProps<Item>) {
  return (
    <FlatList
      data={paged.rows}
      onEndReached={paged.readMore}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.clearOfFloatingButton}
      ListEmptyComponent={paged.rows ? empty : null}
      {...list}
      ListFooterComponent={paged.error || !paged.rows ? <Pending {...paged} /> : list.ListFooterComponent}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.mainAction,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  right: { alignItems: 'flex-end', maxWidth: '50%' },
  heading: { paddingHorizontal: space.l, paddingTop: space.m },
  clearOfFloatingButton: { paddingBottom: size.mainAction + 2 * space.l },
});
