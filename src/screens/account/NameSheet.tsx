import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../contexts/ToastContext';
import { useNameForm } from '../../hooks/account/useNameForm';

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const form = useNameForm(() => {
    showToast('Name saved');
    onClose();
  });
  return (
    <Sheet title="Edit your name" onClose={onClose}>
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
      <Button
        label="Save"
        isPending={form.isPending}
        onPress={form.submitForm}
      />
      <Button label="Cancel" variant="plain" isCompact onPress={onClose} />
    </Sheet>
  );
}
