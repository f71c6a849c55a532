import { View } from 'react-native';
import { Message, Pending } from '@/ui/controls/status';
import { layout } from '@/ui/layout';

export function PlaceholderScreen({
  text,
  error,
  refetch = () => undefined,
}: {
  text?: string;
  error?: unknown;
  refetch?(): unknown;
}) {
  return (
    <View role="main" style={[layout.fill, layout.centred]}>
      {text ? <Message text={text} /> : <Pending error={error} refetch={refetch} />}
    </View>
  );
}
