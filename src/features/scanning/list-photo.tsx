import { Image } from 'expo-image';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { t } from '@/i18n';
import { Touchable } from '@/ui/controls/touchable';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** In points: wide enough to read a menu of three columns. */
const ENLARGED = 900;

/** The photo that the rows were read from. A tap enlarges it. */
export function ListPhoto({ photo: { uri, width, height } }: { photo: Photo }) {
  const screen = useWindowDimensions();
  const picture = { source: uri, cachePolicy: 'none', accessibilityLabel: t('priceList.photo') } as const;
  const enlarge = useAction(() =>
    present((onDone) => (
      <Sheet flush title={t('priceList.photo')} onClose={() => onDone(null)}>
        <ScrollView horizontal tabIndex={0}>
          <Image {...picture} style={{ width: ENLARGED, height: (ENLARGED * height) / width }} />
        </ScrollView>
      </Sheet>
    )),
  );
  return (
    <Touchable aria-label={t('priceList.enlarge')} onPress={enlarge} style={styles.frame}>
      <Image {...picture} contentFit="contain" style={{ height: screen.height / 4 }} />
      <Text variant="smallLabel" color="primary" align="center" style={styles.caption}>
        {t('priceList.enlarge')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.ground },
  caption: { padding: space.xs },
});
