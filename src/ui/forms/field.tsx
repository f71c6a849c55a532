import { useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type View,
  type ViewStyle,
} from 'react-native';
import { t } from '@/i18n';
import { describeProblem } from '@/i18n/errors';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, font, scalableSize, radius, size, space, type } from '@/ui/theme';

/** Binds a control to a form's field that holds a `Value`. */
export interface BoundField<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
}

export interface LabelProps {
  label: string;
  optional?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above it, and its error or its hint below. */
export function Field({
  label,
  optional,
  hint,
  problem,
  style,
  children,
  ref,
}: LabelProps & { problem?: string; children: ReactNode; ref?: Ref<View> }) {
  return (
    <Stack ref={ref} gap="xs" style={style}>
      <Row wrap gap="xs">
        <Text variant="smallLabel">{label}</Text>
        {optional && <Text variant="small">({t('common.optional')})</Text>}
      </Row>
      {children}
      {problem ? (
        <Text role="alert" variant="smallLabel" color="error">
          {describeProblem(problem)}
        </Text>
      ) : hint ? (
        <Text variant="small">{hint}</Text>
      ) : null}
    </Stack>
  );
}

const KEYPADS = {
  words: { autoCapitalize: 'words' },
  lines: { autoCapitalize: 'sentences', multiline: true },
  number: { inputMode: 'decimal' },
  digits: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  address: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  plain: { autoCapitalize: 'none', autoCorrect: false },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues>
  extends
    BoundField<Values, string>,
    LabelProps,
    Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'onSubmitEditing' | 'onChangeText'> {
  keypad?: keyof typeof KEYPADS;
  /** A button beside the box. */
  right?: ReactNode;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const {
    control,
    name,
    label,
    optional,
    hint,
    style,
    keypad = 'words',
    right,
    onChangeText,
    ...input
  } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  // Only the initial value is selected on focus. Android and browsers select a moment late, so in an empty box they
  // could select the first digit typed, and the second would replace it.
  const [initial] = useState(value);
  const selects = (keypad === 'number' || keypad === 'digits') && value !== '' && value === initial;
  const [focused, setFocused] = useState(false);
  const fieldView = useRef<View & Partial<Pick<HTMLElement, 'scrollIntoView'>>>(null);
  // A browser brings only the box into view, and may leave its error behind the footer.
  useEffect(() => {
    if (focused && error) fieldView.current?.scrollIntoView?.({ block: 'nearest' });
  }, [focused, error]);
  return (
    <Field
      ref={fieldView}
      label={label}
      optional={optional}
      hint={hint}
      problem={error?.message}
      style={style}
    >
      <Row>
        <TextInput
          {...KEYPADS[keypad]}
          {...input}
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoComplete="off"
          placeholderTextColor={colors.outline}
          value={value}
          selectTextOnFocus={selects}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          style={[
            styles.input,
            keypad === 'lines' && styles.lines,
            focused && styles.focused,
            error && styles.invalid,
          ]}
        />
        {right}
      </Row>
    </Field>
  );
}

export const fieldBox = {
  minHeight: size.touch,
  paddingHorizontal: space.m,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.control,
} as const;

const styles = StyleSheet.create({
  input: {
    ...font,
    ...fieldBox,
    flex: 1,
    minWidth: 0,
    fontSize: scalableSize(type.body.fontSize),
    color: colors.ink,
  },
  lines: { minHeight: 68, paddingVertical: space.m, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
