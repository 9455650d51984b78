import type { FailureReason } from '@pipit/domain/types/callables';

export function expectFailure(call: Promise<unknown>, reason: FailureReason) {
  return expect(call).rejects.toMatchObject({ details: { reason } });
}

export function expectErrorCode(call: Promise<unknown>, code: string) {
  return expect(call).rejects.toMatchObject({ code });
}
