import { useWatch, type FieldValues } from 'react-hook-form';
import { attempt } from '@/domain/base/errors';
import { parseHsn } from '@/domain/gst/fields';
import { isFalseCode } from '@/domain/gst/hsn';
import { t } from '@/i18n';
import { TextField, type TextFieldProps } from '@/ui/forms/field';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** A code that the portal does not know is questioned, and can still be saved. */
export function HsnField<Values extends FieldValues>({ style, ...field }: TextFieldProps<Values>) {
  const typed: string = useWatch({ control: field.control, name: field.name }) ?? '';
  const code = attempt(() => parseHsn(typed));
  return (
    <Stack gap="xs" style={style}>
      <TextField {...field} keypad="digits" />
      {typeof code === 'string' && isFalseCode(code) && (
        <Text role="alert" variant="smallLabel" color="warning">
          {t('accountant.checkCode', { code })}
        </Text>
      )}
    </Stack>
  );
}
