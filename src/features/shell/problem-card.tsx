import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/controls/icon';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

/** What went wrong, with `notes` in smaller type below it. */
export function ProblemCard({ title, body, notes }: { title: string; body: string; notes: string[] }) {
  return (
    <Stack gap="l" style={styles.page}>
      <Stack gap="m" style={styles.card}>
        <Icon name="warning" color="warning" size={32} />
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{body}</Text>
      </Stack>
      {notes.map((note) => (
        <Text key={note} variant="small" color="secondary">
          {note}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.l, paddingTop: space.s },
  card: { padding: space.l, borderRadius: radius.card, backgroundColor: colors.warningTint },
});
