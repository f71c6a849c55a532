import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { searchKey } from '@/domain/base/text';
import { STATE_CODES, STATES, type StateCode } from '@/domain/gst/states';
import { t } from '@/i18n';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { Message } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row, Stack } from '@/ui/layout';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { Field, fieldBox, type BoundField, type LabelProps } from './field';
import { SearchBox } from './search-box';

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

type Props<Values extends FieldValues> = BoundField<Values, StateCode | null> &
  LabelProps & { whenBlank?: StateCode | null };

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
