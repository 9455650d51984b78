import { parseName } from '@pipit/domain/input/name';
import { editAllowedCallers } from '@pipit/domain/settingsEdits';
import type { AllowedCaller } from '@pipit/domain/types/watch';
import { updateAllowedCallers } from '../../services/settingsService';
import { useField, type FormField } from '../useField';
import { useSession } from '../useSession';
import { useWatch } from '../useWatch';
import { useListedNumberField } from './useListedNumberField';
import {
  useListItemForm,
  type ListItemForm,
  type ListItemFormProps,
} from './useListItemForm';

interface AllowedCallerForm extends ListItemForm {
  name: FormField<string>;
  phoneNumber: FormField<string>;
}

export function useAllowedCallerForm(
  props: ListItemFormProps<AllowedCaller>,
): AllowedCallerForm {
  const { watchId, item } = props;
  const session = useSession();
  const { callers } = useWatch(watchId).allowedCallers;
  const nameField = useField(parseName, item?.name);
  const phoneField = useListedNumberField(
    watchId,
    callers.map(caller => caller.phoneE164),
    item?.phoneE164,
  );
  const form = useListItemForm(props, {
    itemName: 'Caller',
    hasChanges: nameField.hasChanged || phoneField.hasChanged,
    validateItem() {
      const name = nameField.validateInput();
      const phoneE164 = phoneField.validateInput();
      return name && phoneE164 ? { name, phoneE164 } : undefined;
    },
    saveEdit: edit =>
      updateAllowedCallers(session, watchId, allowedCallers =>
        editAllowedCallers(allowedCallers, edit),
      ),
  });
  return { ...form, name: nameField, phoneNumber: phoneField };
}
