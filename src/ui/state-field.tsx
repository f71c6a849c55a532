import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { STATE_CODES, STATES, type StateCode } from '@/domain/states';
import { searchKey } from '@/domain/text';
import { t } from '@/i18n';
import { Field, fieldBox, type Bound, type Labelled } from './field';
import { Icon } from './icon';
import { layout, Row, Stack } from './layout';
import { ActionRow } from './list';
import { present } from './present';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';
import { Message } from './status';
import { Text } from './text';
import { Touchable } from './touchable';

const nameOf = (code: StateCode) => t(`states.${code}`);

export function pickState(): Promise<StateCode | null> {
  return present<StateCode>((onDone) => (
    <Sheet flush title={t('common.chooseState')} onClose={() => onDone(null)}>
      <StateList onPick={onDone} />
    </Sheet>
  ));
}

function StateList({ onPick }: { onPick(code: StateCode): void }) {
  const [query, setQuery] = useState('');
  const codes = STATE_CODES.filter((code) =>
    searchKey(`${nameOf(code)} ${STATES[code]} ${code}`).includes(searchKey(query)),
  ).sort((a, b) => (nameOf(a) < nameOf(b) ? -1 : 1));
  return (
    <>
      <Stack style={layout.gutter}>
        <SearchBox label={t('common.searchStates')} value={query} onChangeText={setQuery} />
      </Stack>
      {codes.map((code) => (
        <ActionRow
          key={code}
          title={nameOf(code)}
          right={<Text variant="small">{code}</Text>}
          onPress={() => onPick(code)}
        />
      ))}
      {codes.length === 0 && <Message text={t('common.nothingMatches', { query })} />}
    </>
  );
}

type Props<Values extends FieldValues> = Bound<Values, StateCode | null> &
  Labelled & { whenBlank?: StateCode | null };

export function StateField<Values extends FieldValues>({
  control,
  name,
  whenBlank,
  ...labelled
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  const pick = async () => field.onChange((await pickState()) ?? field.value);
  const code: StateCode | null | undefined = field.value ?? whenBlank;
  const shown = code ? nameOf(code) : t('common.chooseState');
  return (
    <Field {...labelled} problem={fieldState.error?.message}>
      <Touchable aria-label={`${labelled.label}: ${shown}`} onPress={pick} style={fieldBox}>
        <Row>
          <Text style={layout.fill}>{shown}</Text>
          <Icon name="down" />
        </Row>
      </Touchable>
    </Field>
  );
}
