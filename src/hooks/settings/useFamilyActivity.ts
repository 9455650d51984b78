import type { WithId } from '@pipit/domain/types/common';
import type { AuditEvent } from '@pipit/domain/types/family';
import { useCallback, useState } from 'react';
import { subscribeToAuditEvents } from '../../services/auditEventService';
import { useSession } from '../useSession';
import { useSubscription, type SubscriptionResult } from '../useSubscription';

const PAGE_SIZE = 30;

export interface FamilyActivity extends SubscriptionResult<
  WithId<AuditEvent>[]
> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

export function useFamilyActivity(watchId: string): FamilyActivity {
  const session = useSession();
  const [pageCount, setPageCount] = useState(1);
  const eventCount = pageCount * PAGE_SIZE;
  const { data, status, retrySubscription } = useSubscription<
    WithId<AuditEvent>[]
  >(
    useCallback(
      // The extra event tells whether there is a next page.
      observer =>
        subscribeToAuditEvents(session, watchId, eventCount + 1, observer),
      [eventCount, session, watchId],
    ),
  );
  return {
    data: data?.slice(0, eventCount),
    status,
    retrySubscription,
    hasNextPage: data !== undefined && data.length > eventCount,
    loadNextPage: () => setPageCount(pageCount + 1),
  };
}
