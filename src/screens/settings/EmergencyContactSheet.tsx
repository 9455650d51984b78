import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type { ReactNode } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { useEmergencyContactForm } from '../../hooks/settings/useEmergencyContactForm';
import type { ListItemFormProps } from '../../hooks/settings/useListItemForm';
import { useNickname } from '../../hooks/useWatch';

export function EmergencyContactSheet(
  props: ListItemFormProps<string>,
): ReactNode {
  const { watchId, item: phoneE164, onClose } = props;
  const nickname = useNickname(watchId);
  const form = useEmergencyContactForm(props);
  return (
    <FormSheet
      title={phoneE164 ? 'Emergency contact' : 'Add an emergency contact'}
      form={form}
      removal={
        phoneE164
          ? {
              title: 'Remove this contact?',
              message: `${formatPhoneNumber(phoneE164)} will no longer be an emergency contact for ${nickname}.`,
              onConfirm: form.removeItem,
            }
          : undefined
      }
      onSave={form.saveItem}
      onClose={onClose}
    >
      <TextField
        label="Mobile number"
        hint={`In an SOS, this number gets a text with ${nickname}’s position. They don’t need the app.`}
        inputMode="tel"
        autoComplete="off"
        autoFocus={!phoneE164}
        onSubmitEditing={form.saveItem}
        {...form.phoneNumber.inputProps}
      />
    </FormSheet>
  );
}
