import { View } from 'react-native';
import { layout } from '@/ui/layout';
import { Message, Pending } from '@/ui/status';

export function NotYet({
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
