import { useImperativeHandle, useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';
import { errorFromProblem } from '@/domain/base/errors';
import { showError } from '@/ui/overlays/notice';
import { Choices, Switch, type Option } from './choice';
import { Field, type BoundField, type LabelProps } from './field';

type ChoiceFieldProps<Values extends FieldValues, Value> = BoundField<Values, Value> &
  LabelProps & { options: readonly Option<Value>[] };

export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  ...labelled
}: ChoiceFieldProps<Values, Value>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const group = useRef<View>(null);
  // The form focuses its first error, to bring it into view. A phone does that only for a text box.
  useImperativeHandle(ref, () => ({
    focus() {
      if (Platform.OS === 'web') return group.current?.focus();
      Keyboard.dismiss();
      const problem = control.getFieldState(name).error?.message;
      if (problem) showError(errorFromProblem(problem));
    },
  }));
  return (
    <Field {...labelled} problem={error?.message}>
      <Choices ref={group} label={labelled.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...labelled
}: BoundField<Values, boolean> & LabelProps) {
  const { field } = useController({ control, name });
  return <Switch {...labelled} value={field.value} onChange={field.onChange} />;
}
