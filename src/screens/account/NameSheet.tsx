import type { ReactNode } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { useToast } from '../../contexts/ToastContext';
import { useNameForm } from '../../hooks/account/useNameForm';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const form = useNameForm(() => {
    showToast('Name saved');
    onClose();
  });
  return (
    <FormSheet
      form={form}
      onSave={form.submitForm}
      title="Edit your name"
      onClose={onClose}
    >
      <TextField
        label="Your name"
        isLabelHidden
        hint="The other guardians see this name."
        autoCapitalize="words"
        autoComplete="given-name"
        autoFocus
        enterKeyHint="done"
        {...form.inputProps}
      />
    </FormSheet>
  );
}
