import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { listBusinesses, switchBusiness } from '@/data/business/businesses';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { IconButton } from '@/ui/controls/button';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { Badge, Pending } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Rule, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

/** The businesses to switch between. Settings shows the archived ones too. */
export function BusinessList({ withArchived, onSwitched }: { withArchived?: boolean; onSwitched?(): void }) {
  const active = useBusiness();
  const businesses = useRead(['businesses'], listBusinesses);
  const write = useWrite();
  const choose = useAction(async (id: string) => {
    await write((tx) => switchBusiness(tx, id));
    onSwitched?.();
  });
  if (!businesses.data) return <Pending {...businesses} />;

  return (
    <>
      {businesses.data
        .filter(({ archived }) => withArchived || !archived)
        .map(({ id, name, gstin, archived, qrLost }) => (
          <View key={id}>
            <Row style={styles.row}>
              <Touchable
                role="radio"
                aria-checked={id === active.id}
                onPress={() => choose(id)}
                style={styles.choice}
              >
                <View style={styles.tick}>{id === active.id && <Icon name="check" color="primary" />}</View>
                <Stack style={[layout.fill, layout.top]}>
                  <Text variant="label">{name}</Text>
                  {gstin ? <Text variant="small">{gstin}</Text> : null}
                  {archived && <Badge tone="neutral" label={t('business.archivedTapToRestore')} />}
                  {qrLost && <Badge tone="warning" label={t('business.qrLostBadge')} />}
                </Stack>
              </Touchable>
              <IconButton
                icon="edit"
                label={t('business.editNamed', { name })}
                onPress={() => router.navigate({ pathname: '/business', params: { id } })}
              />
            </Row>
            <Rule />
          </View>
        ))}
      <ActionRow
        title={t('business.add')}
        left={<Icon name="plus" color="primary" />}
        onPress={() => router.navigate('/business')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  choice: {
    ...layout.row,
    flex: 1,
    gap: space.m,
    minHeight: size.mainAction,
    paddingLeft: space.l,
    paddingVertical: space.s,
  },
  tick: { width: 24 },
});
