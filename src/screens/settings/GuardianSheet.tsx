import type { Guardianship } from '@pipit/domain/types/family';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { SheetConfirmation } from '../../components/SheetConfirmation';
import { formatOptionalPhoneNumber } from '../../format/family';
import { useGuardianRemoval } from '../../hooks/settings/useGuardianRemoval';
import { useRoleTransfer } from '../../hooks/settings/useRoleTransfer';
import { RemoveGuardianConfirmation } from './RemoveGuardianConfirmation';

interface GuardianSheetProps {
  guardian: Guardianship;
  onClose: () => void;
}

export function GuardianSheet({
  guardian,
  onClose,
}: GuardianSheetProps): ReactNode {
  const [step, setStep] = useState<'details' | 'transfer' | 'remove'>(
    'details',
  );
  const transfer = useRoleTransfer(guardian, onClose);
  const removal = useGuardianRemoval(guardian, onClose);
  const { relationship, displayName, email, phoneE164 } = guardian;
  return (
    <Sheet
      title={step === 'details' ? relationship : undefined}
      isPending={transfer.isPending || removal.isPending}
      onClose={onClose}
    >
      {step === 'details' && (
        <>
          <ListCard isInset>
            <ListRow
              icon={Mail}
              tone="info"
              title={displayName || relationship}
              subtitle={email}
            />
            <ListRow
              icon={Phone}
              tone={phoneE164 ? 'info' : 'warning'}
              title={formatOptionalPhoneNumber(phoneE164)}
              subtitle={phoneE164 ? 'Gets SOS texts' : 'Can’t get SOS texts'}
            />
          </ListCard>
          <Button
            label="Make primary guardian"
            icon={KeyRound}
            variant="tinted"
            onPress={() => setStep('transfer')}
          />
          <Button
            label="Remove guardian"
            icon={UserMinus}
            variant="dangerTinted"
            onPress={() => setStep('remove')}
          />
          <Button label="Close" variant="plain" onPress={onClose} />
        </>
      )}
      {step === 'transfer' && (
        <SheetConfirmation
          icon={KeyRound}
          title={`Make ${relationship} the primary guardian?`}
          message="They’ll manage the profile, contacts and guardians, and can unpair the watch. You’ll be a co-guardian, and only they can hand the role back."
          confirmLabel="Hand over"
          isPending={transfer.isPending}
          onConfirm={transfer.run}
          onCancel={() => setStep('details')}
        />
      )}
      {step === 'remove' && (
        <RemoveGuardianConfirmation
          guardian={guardian}
          removal={removal}
          onCancel={() => setStep('details')}
        />
      )}
    </Sheet>
  );
}
