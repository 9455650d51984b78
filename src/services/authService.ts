import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Unsubscribe,
} from 'firebase/auth';
import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { enforceTimeout } from './timeout';

export function requestSignInCode(
  backend: Backend,
  email: string,
): Promise<void> {
  return callFunction(backend, 'requestSignInCode', { email });
}

export async function signInWithCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<void> {
  await enforceTimeout(
    callFunction(backend, 'verifySignInCode', { email, code }).then(
      ({ customToken }) => signInWithCustomToken(backend.auth, customToken),
    ),
  );
}

export function subscribeToUserId(
  { auth }: Backend,
  listener: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
}

/** The SDK signs out when the server reports that the session was revoked or the user deleted. */
export async function revalidateSession({ auth }: Backend): Promise<void> {
  await auth.currentUser?.reload();
}

export function endSession({ auth }: Backend): Promise<void> {
  return signOut(auth);
}
