import { MAX_ACTIVE_GUARDIANS } from '@pipit/domain/limits';
import type { Guardianship } from '@pipit/domain/types/family';
import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFamily } from '../../hooks/settings/useFamily';
import { useIsPrimaryGuardian } from '../../hooks/useWatch';
import { CancelInvitationDialog } from './CancelInvitationDialog';
import { GuardianRow } from './GuardianRow';
import { GuardianSheet } from './GuardianSheet';

const ROLE_LABELS = { primary: 'Primary guardian', co: 'Co-guardian' };
const FULL_FOOTNOTE = `A watch can have ${MAX_ACTIVE_GUARDIANS} guardians. Remove one to make room for someone else.`;

export function GuardianSection({ watchId }: { watchId: string }): ReactNode {
  const navigation = useNavigation();
  const { guardians, invitations } = useFamily(watchId);
  const isPrimary = useIsPrimaryGuardian(watchId);
  // A copy: removal clears the stored phoneE164 before the number is taken off the contacts.
  const [selection, setSelection] = useState<Guardianship | null>(null);
  const isFull = guardians.length >= MAX_ACTIVE_GUARDIANS;
  return (
    <Section
      title="Guardians"
      footnote={isPrimary && isFull ? FULL_FOOTNOTE : undefined}
    >
      <ListCard>
        {guardians.map(guardian => (
          <GuardianRow
            key={guardian.userId}
            guardian={guardian}
            subtitle={ROLE_LABELS[guardian.role]}
            onPress={
              isPrimary && guardian.role === 'co'
                ? () => setSelection(guardian)
                : undefined
            }
          />
        ))}
        {invitations.map(invitation => (
          <ListRow
            key={invitation.userId}
            icon={Mail}
            tone="warning"
            title={invitation.relationship}
            subtitle="Hasn’t accepted yet"
            onPress={isPrimary ? () => setSelection(invitation) : undefined}
          />
        ))}
        {isPrimary && !isFull && (
          <ListRow
            icon={UserPlus}
            title="Invite"
            value={`${guardians.length} of ${MAX_ACTIVE_GUARDIANS}`}
            onPress={() => navigation.navigate('InviteGuardian', { watchId })}
          />
        )}
        <ListRow
          icon={History}
          tone="neutral"
          title="Family activity"
          onPress={() => navigation.navigate('FamilyActivity', { watchId })}
        />
      </ListCard>
      {selection?.state === 'active' && (
        <GuardianSheet
          guardian={selection}
          onClose={() => setSelection(null)}
        />
      )}
      {selection?.state === 'invited' && (
        <CancelInvitationDialog
          invitation={selection}
          onClose={() => setSelection(null)}
        />
      )}
    </Section>
  );
}
