import { useEffect, useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '@/ui/controls/status';
import { Screen } from './screen';
import { colors } from './theme';

/** Most reads are done by then. Drawing a spinner for them would only flash, and delay the screen itself. */
const SPINNER_AFTER_MS = 500;

/** Stands in for a screen until its first read is done, and shows why if that fails. */
export function OpeningScreen({
  title,
  error,
  refetch,
}: { title: string | null } & ComponentProps<typeof Pending>) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow && !error) return <View style={styles.blank} />;
  return (
    <Screen title={title}>
      <Pending error={error} refetch={refetch} />
    </Screen>
  );
}

const styles = StyleSheet.create({ blank: { flex: 1, backgroundColor: colors.white } });
