import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { listCompanies, switchCompany } from '@/data/companies';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { useWrite } from '@/state/use-write';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout, Row, Rule, Stack } from '@/ui/layout';
import { ActionRow } from '@/ui/list';
import { Badge, Pending } from '@/ui/status';
import { Text } from '@/ui/text';
import { size, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAction } from '@/ui/use-action';

/** The switcher's list. Settings shows it too, with the archived companies. */
export function CompanyList({ withArchived, onSwitched }: { withArchived?: boolean; onSwitched?(): void }) {
  const active = useCompany();
  const companies = useRead(['companies'], listCompanies);
  const write = useWrite();
  const choose = useAction(async (id: string) => {
    await write((tx) => switchCompany(tx, id));
    onSwitched?.();
  });
  if (!companies.data) return <Pending {...companies} />;

  return (
    <>
      {companies.data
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
                  {archived && <Badge tone="neutral" label={t('company.archivedTapToRestore')} />}
                  {qrLost && <Badge tone="warning" label={t('company.qrLostBadge')} />}
                </Stack>
              </Touchable>
              <IconButton
                icon="edit"
                label={t('company.editNamed', { name })}
                onPress={() => router.navigate({ pathname: '/company', params: { id } })}
              />
            </Row>
            <Rule />
          </View>
        ))}
      <ActionRow
        title={t('company.add')}
        left={<Icon name="plus" color="primary" />}
        onPress={() => router.navigate('/company')}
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
