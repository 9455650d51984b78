import { parseEmail } from '@pipit/domain/input/email';
import { useBackend } from '../../contexts/DependenciesContext';
import { requestSignInCode, signInWithCode } from '../../services/authService';
import { useCodeEntry, type CodeEntry } from '../useCodeEntry';
import { useField } from '../useField';
import {
  useSingleFieldForm,
  type SingleFieldForm,
} from '../useSingleFieldForm';

export function useEmailForm(
  onCodeSent: (email: string) => void,
): SingleFieldForm {
  const backend = useBackend();
  return useSingleFieldForm(useField(parseEmail), async email => {
    await requestSignInCode(backend, email);
    onCodeSent(email);
  });
}

export function useSignInCode(email: string): CodeEntry {
  const backend = useBackend();
  return useCodeEntry(
    code => signInWithCode(backend, email, code),
    () => requestSignInCode(backend, email),
  );
}
