import { parseName } from '@pipit/domain/input/name';
import { updateDisplayName } from '../../services/userService';
import { useField } from '../useField';
import { useProfile, useSession } from '../useSession';
import {
  useSingleFieldForm,
  type SingleFieldForm,
} from '../useSingleFieldForm';

export function useNameForm(onSaved?: () => void): SingleFieldForm {
  const session = useSession();
  return useSingleFieldForm(
    useField(parseName, useProfile().displayName),
    async displayName => {
      await updateDisplayName(session, displayName);
      onSaved?.();
    },
  );
}
