import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatOptionalPhoneNumber } from '../../format/family';
import { useFamily } from '../../hooks/settings/useFamily';
import { GuardianRow } from './GuardianRow';

interface FamilyCallerSectionProps {
  watchId: string;
  isBlocking: boolean;
}

export function FamilyCallerSection({
  watchId,
  isBlocking,
}: FamilyCallerSectionProps): ReactNode {
  const { guardians, emergencyPhonesE164 } = useFamily(watchId);
  return (
    <Section title="Guardians and contacts">
      <ListCard>
        {guardians.map(guardian => (
          <GuardianRow
            key={guardian.userId}
            guardian={guardian}
            subtitle={formatOptionalPhoneNumber(guardian.phoneE164)}
            accessory={
              isBlocking &&
              !guardian.phoneE164 && <Badge label="Blocked" tone="warning" />
            }
          />
        ))}
        {emergencyPhonesE164.map((phoneE164, index) => (
          <ListRow
            key={phoneE164}
            icon={String(index + 1)}
            tone="danger"
            title="Emergency contact"
            subtitle={formatPhoneNumber(phoneE164)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
