import { extractDigits } from '@pipit/domain/input/characters';
import { IMEI_LENGTH } from '@pipit/domain/input/imei';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import type { FormField } from '../../hooks/useField';

export function ImeiCard({ field }: { field: FormField<string> }): ReactNode {
  function changeText(text: string): void {
    field.inputProps.onChangeText(text);
    // A number that is one digit short looks complete, so the disabled Save button needs its reason.
    if (extractDigits(text).length >= IMEI_LENGTH - 1) {
      field.validateInput();
    }
  }

  return (
    <Card>
      <TextField
        label="IMEI"
        placeholder={`${IMEI_LENGTH} digits`}
        hint="It’s on the back of the watch or its box."
        inputMode="numeric"
        autoComplete="off"
        {...field.inputProps}
        onChangeText={changeText}
        onBlur={field.validateInput}
      />
    </Card>
  );
}
