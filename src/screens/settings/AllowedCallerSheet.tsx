import type { AllowedCaller } from '@pipit/domain/types/watch';
import type { ReactNode } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { useAllowedCallerForm } from '../../hooks/settings/useAllowedCallerForm';
import type { ListItemFormProps } from '../../hooks/settings/useListItemForm';

export function AllowedCallerSheet(
  props: ListItemFormProps<AllowedCaller>,
): ReactNode {
  const { item: caller, onClose } = props;
  const form = useAllowedCallerForm(props);
  return (
    <FormSheet
      title={caller ? 'Edit caller' : 'Add a caller'}
      form={form}
      removal={
        caller && {
          title: `Remove ${caller.name}?`,
          message: 'Their number comes off the list of allowed callers.',
          onConfirm: form.removeItem,
        }
      }
      onSave={form.saveItem}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Grandma, Coach Lee…"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!caller}
        {...form.name.inputProps}
      />
      <TextField
        label="Phone number"
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={form.saveItem}
        {...form.phoneNumber.inputProps}
      />
    </FormSheet>
  );
}
