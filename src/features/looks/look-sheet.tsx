import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseLook } from '@/data/business/look';
import { PALETTES } from '@/documents/views/palette';
import { samplePicture } from '@/documents/views/picture-view';
import type { BillView } from '@/documents/views/types';
import type { Business } from '@/domain/business/business';
import { COLOURS, LAYOUTS, lookOf, type Look } from '@/domain/business/look';
import { t } from '@/i18n';
import { useReadOnce } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { Pending } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout as flex } from '@/ui/layout';
import { notify } from '@/ui/overlays/notice';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text, TextGrowth } from '@/ui/text';
import { colors, growth, radius, size, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';
import { BillSheet } from './picture/bill-sheet';
import { readExample } from './read-example';

export function LookSheet({ business, onDone }: { business: Business } & Answers<never>) {
  const example = useReadOnce((db) => readExample(db, business, Date.now()));
  const [look, setLook] = useState(lookOf(business));
  const write = useWrite();
  const save = useAction(async () => {
    await write((tx) => chooseLook(tx, business.id, look));
    onDone(null);
    notify(t('looks.chosen'));
  });
  return (
    <Sheet
      title={t('looks.title')}
      onClose={() => onDone(null)}
      footer={<Button label={t('looks.use')} onPress={save} />}
    >
      {example.data ? (
        <>
          <TextGrowth value={growth.bar}>
            <Layouts view={example.data.view} look={look} onChange={setLook} />
          </TextGrowth>
          <Colours look={look} onChange={setLook} />
          <Text variant="small">
            {t(`looks.about.${look.layout}`)} {t(example.data.isSample ? 'looks.sample' : 'looks.latest')}
          </Text>
          <View accessible role="img" aria-label={t('looks.picture')} style={styles.large}>
            <Fitted view={{ ...example.data.view, look }} />
          </View>
        </>
      ) : (
        <Pending {...example} />
      )}
    </Sheet>
  );
}

interface ChoiceProps {
  look: Look;
  onChange(look: Look): void;
}

function Layouts({ view, look, onChange }: ChoiceProps & { view: BillView }) {
  return (
    <View role="radiogroup" aria-label={t('looks.layout')} style={styles.layouts}>
      {LAYOUTS.map((layout) => {
        const [chosen, label] = [layout === look.layout, t(`looks.layouts.${layout}`)];
        return (
          <Touchable
            key={layout}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange({ ...look, layout })}
            style={[styles.layout, chosen && styles.chosen]}
          >
            <View style={styles.page}>
              <Fitted view={{ ...view, look: { ...look, layout } }} />
            </View>
            <Text variant="smallLabel" color={chosen ? 'white' : 'ink'} align="center" style={styles.name}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function Colours({ look, onChange }: ChoiceProps) {
  return (
    <View role="radiogroup" aria-label={t('looks.colour')} style={styles.colours}>
      {COLOURS.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={t(`looks.colours.${colour}`)}
          aria-checked={colour === look.colour}
          onPress={() => onChange({ ...look, colour })}
          style={[styles.swatch, { backgroundColor: PALETTES[colour].primary }]}
        >
          {colour === look.colour && <Icon name="check" color="white" />}
        </Touchable>
      ))}
    </View>
  );
}

/** The bill, shrunk to the width that it is given. */
function Fitted({ view }: { view: BillView }) {
  const [room, setRoom] = useState(0);
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)} style={styles.fitted}>
      {room > 0 && <BillSheet view={view} picture={samplePicture(view)} scaleFor={(width) => room / width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layouts: { flexDirection: 'row', gap: space.s },
  layout: {
    flex: 1,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.softOutline,
    borderRadius: space.s,
    backgroundColor: colors.ground,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  page: { aspectRatio: 0.85, overflow: 'hidden', backgroundColor: colors.white },
  name: { paddingVertical: space.xs },
  colours: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  swatch: {
    ...flex.centred,
    width: size.touch,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radius.round,
  },
  large: { borderWidth: 1, borderColor: colors.softOutline },
  fitted: { overflow: 'hidden', pointerEvents: 'none' },
});
