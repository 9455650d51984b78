import { REQUEST_TIMEOUT_MS } from '@pipit/domain/limits';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@pipit/domain/types/callables';
import { httpsCallable } from 'firebase/functions';
import type { Backend } from './backend';

export async function callFunction<Name extends CallableName>(
  { functions }: Backend,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const sendRequest = httpsCallable<
    CallableRequest<Name>,
    CallableResponse<Name>
  >(functions, name, { timeout: REQUEST_TIMEOUT_MS });
  return (await sendRequest(request)).data;
}
