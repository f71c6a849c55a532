import { StyleSheet, View } from 'react-native';
import { layout } from '@/ui/layout';
import { colors, space } from '@/ui/theme';
import { Icon } from './icon';

/** Only the picture. The row around it is the checkbox, so that it is easy to hit. */
export function TickBox({ ticked }: { ticked: boolean }) {
  return (
    <View style={[styles.box, ticked && styles.ticked]}>
      {ticked && <Icon name="check" color="white" size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.centred,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: space.xs,
    borderColor: colors.outline,
  },
  ticked: { backgroundColor: colors.primary, borderColor: colors.primary },
});
