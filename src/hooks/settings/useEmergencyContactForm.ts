import { editEmergencyPhones } from '@pipit/domain/settingsEdits';
import { updateEmergencyPhones } from '../../services/settingsService';
import type { FormField } from '../useField';
import { useSession } from '../useSession';
import { useFamily } from './useFamily';
import { useListedNumberField } from './useListedNumberField';
import {
  useListItemForm,
  type ListItemForm,
  type ListItemFormProps,
} from './useListItemForm';

interface EmergencyContactForm extends ListItemForm {
  phoneNumber: FormField<string>;
}

export function useEmergencyContactForm(
  props: ListItemFormProps<string>,
): EmergencyContactForm {
  const { watchId, item } = props;
  const session = useSession();
  const phoneNumber = useListedNumberField(
    watchId,
    useFamily(watchId).emergencyPhonesE164,
    item,
  );
  const form = useListItemForm(props, {
    itemName: 'Contact',
    hasChanges: phoneNumber.hasChanged,
    validateItem: phoneNumber.validateInput,
    saveEdit: edit =>
      updateEmergencyPhones(session, watchId, phonesE164 =>
        editEmergencyPhones(phonesE164, edit),
      ),
  });
  return { ...form, phoneNumber };
}
