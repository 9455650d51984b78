import { useToast } from '../../contexts/ToastContext';
import { requestPhoneCode, verifyPhoneCode } from '../../services/userService';
import { useCodeEntry, type CodeEntry } from '../useCodeEntry';
import { usePhoneNumberField } from '../useField';
import { useProfile, useSession } from '../useSession';
import {
  useSingleFieldForm,
  type SingleFieldForm,
} from '../useSingleFieldForm';

export function usePhoneNumberForm(
  onCodeSent: (phoneE164: string) => void,
): SingleFieldForm {
  const session = useSession();
  return useSingleFieldForm(
    usePhoneNumberField(useProfile().phoneE164),
    async phoneE164 => {
      await requestPhoneCode(session, phoneE164);
      onCodeSent(phoneE164);
    },
  );
}

export function usePhoneCode(
  phoneE164: string,
  onVerified: () => void,
): CodeEntry {
  const session = useSession();
  const showToast = useToast();
  return useCodeEntry(
    async code => {
      await verifyPhoneCode(session, code);
      showToast('Your number is verified');
      onVerified();
    },
    () => requestPhoneCode(session, phoneE164),
  );
}
