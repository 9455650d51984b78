import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { MAX_ALLOWED_CALLERS } from '@pipit/domain/limits';
import type { AllowedCaller } from '@pipit/domain/types/watch';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatListFootnote } from '../../format/family';
import { getInitial } from '../../format/text';
import { useIsPrimaryGuardian, useWatch } from '../../hooks/useWatch';
import { AllowedCallerSheet } from './AllowedCallerSheet';

export function NamedCallerSection({
  watchId,
}: {
  watchId: string;
}): ReactNode {
  const { callers } = useWatch(watchId).allowedCallers;
  const isPrimary = useIsPrimaryGuardian(watchId);
  const [sheet, setSheet] = useState<{ item?: AllowedCaller } | null>(null);
  const isFull = callers.length >= MAX_ALLOWED_CALLERS;
  return (
    <Section
      title="Other people"
      footnote={formatListFootnote({ isPrimary, isFull })}
    >
      <ListCard>
        {callers.map(caller => (
          <ListRow
            key={caller.phoneE164}
            icon={getInitial(caller.name)}
            tone="success"
            title={caller.name}
            subtitle={formatPhoneNumber(caller.phoneE164)}
            onPress={isPrimary ? () => setSheet({ item: caller }) : undefined}
          />
        ))}
        {isPrimary && !isFull && (
          <ListRow
            icon={Plus}
            title="Add a caller"
            value={`${callers.length} of ${MAX_ALLOWED_CALLERS}`}
            onPress={() => setSheet({})}
          />
        )}
        {!isPrimary && callers.length === 0 && (
          <ListRow icon={Phone} tone="neutral" title="No one else yet" />
        )}
      </ListCard>
      {sheet && (
        <AllowedCallerSheet
          watchId={watchId}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
