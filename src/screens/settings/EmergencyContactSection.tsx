import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { MAX_EMERGENCY_CONTACTS } from '@pipit/domain/limits';
import { useNavigation } from '@react-navigation/native';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatListFootnote } from '../../format/family';
import { useFamily } from '../../hooks/settings/useFamily';
import { useIsPrimaryGuardian } from '../../hooks/useWatch';
import { EmergencyContactSheet } from './EmergencyContactSheet';

export function EmergencyContactSection({
  watchId,
}: {
  watchId: string;
}): ReactNode {
  const navigation = useNavigation();
  const { guardians, emergencyPhonesE164 } = useFamily(watchId);
  const isPrimary = useIsPrimaryGuardian(watchId);
  const [sheet, setSheet] = useState<{ item?: string } | null>(null);
  const contactCount = emergencyPhonesE164.length;
  const isFull = contactCount >= MAX_EMERGENCY_CONTACTS;
  const hasSmsRecipient =
    contactCount > 0 || guardians.some(guardian => guardian.phoneE164);
  return (
    <Section
      title="Emergency SMS contacts"
      footnote={formatListFootnote({ isPrimary, isFull })}
    >
      {!hasSmsRecipient && (
        <Banner
          icon={MessageSquareWarning}
          title="No number for SOS texts"
          action={{
            label: 'Add yours',
            onPress: () => navigation.navigate('PhoneNumber'),
          }}
        />
      )}
      <ListCard>
        {emergencyPhonesE164.map((phoneE164, index) => (
          <ListRow
            key={phoneE164}
            icon={String(index + 1)}
            tone="danger"
            title={formatPhoneNumber(phoneE164)}
            onPress={
              isPrimary ? () => setSheet({ item: phoneE164 }) : undefined
            }
          />
        ))}
        {isPrimary && !isFull && (
          <ListRow
            icon={Plus}
            title="Add a number"
            value={`${contactCount} of ${MAX_EMERGENCY_CONTACTS}`}
            onPress={() => setSheet({})}
          />
        )}
        {!isPrimary && contactCount === 0 && (
          <ListRow
            icon={MessageSquareWarning}
            tone="neutral"
            title="No contacts yet"
          />
        )}
      </ListCard>
      {sheet && (
        <EmergencyContactSheet
          watchId={watchId}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
