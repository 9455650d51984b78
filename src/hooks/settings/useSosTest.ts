import { SECOND_MS } from '@pipit/domain/limits';
import {
  getSosTestResults,
  type RecipientResult,
} from '@pipit/domain/sosTestResults';
import type { SosTest } from '@pipit/domain/types/alert';
import { useCallback } from 'react';
import { formatTimeWithDay } from '../../format/time';
import {
  sendSosTest,
  subscribeToLatestSosTest,
} from '../../services/sosTestService';
import { useAction, type Action } from '../useAction';
import { useCurrentTime } from '../useCurrentTime';
import { useSession } from '../useSession';
import { useSubscription, type SubscriptionResult } from '../useSubscription';
import { useFamily } from './useFamily';

export interface SosTestState {
  latestTest: SubscriptionResult<SosTest | null>;
  /** "Last test: 3:42 PM, by Dad". Undefined without a test. */
  latestTestLabel?: string;
  results: RecipientResult[];
  sending: Action;
}

export function useSosTest(watchId: string): SosTestState {
  const session = useSession();
  const family = useFamily(watchId);
  const currentTime = useCurrentTime(5 * SECOND_MS);
  const latestTest = useSubscription<SosTest | null>(
    useCallback(
      observer => subscribeToLatestSosTest(session, watchId, observer),
      [session, watchId],
    ),
  );
  const sending = useAction(() => sendSosTest(session, watchId), {
    isErrorInline: true,
  });

  function formatLabel({ createdAt, requestedBy }: SosTest): string {
    const label = `Last test: ${formatTimeWithDay(createdAt, currentTime)}`;
    const sender = family.guardians.find(
      ({ userId }) => userId === requestedBy,
    );
    return sender
      ? `${label}, by ${requestedBy === session.userId ? 'you' : sender.relationship}`
      : label;
  }

  return {
    latestTest,
    latestTestLabel: latestTest.data ? formatLabel(latestTest.data) : undefined,
    results: getSosTestResults(latestTest.data ?? null, family, currentTime),
    sending,
  };
}
