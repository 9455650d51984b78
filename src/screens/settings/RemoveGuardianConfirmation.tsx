import type { Guardianship } from '@pipit/domain/types/family';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { Toggle } from '../../components/fields/Toggle';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SheetConfirmation } from '../../components/SheetConfirmation';
import type { GuardianRemoval } from '../../hooks/settings/useGuardianRemoval';
import { useNickname } from '../../hooks/useWatch';

const TOGGLE_LABEL = 'Remove their number too';

interface RemoveGuardianConfirmationProps {
  guardian: Guardianship;
  removal: GuardianRemoval;
  onCancel: () => void;
}

export function RemoveGuardianConfirmation({
  guardian,
  removal,
  onCancel,
}: RemoveGuardianConfirmationProps): ReactNode {
  const nickname = useNickname(guardian.watchId);
  const [removesNumber, setRemovesNumber] = useState(true);
  return (
    <SheetConfirmation
      icon={UserMinus}
      title={`Remove ${guardian.relationship}?`}
      message={`They’ll lose ${nickname}’s location, messages and alerts right away. We’ll tell them by email, and their fences become yours.`}
      confirmLabel="Remove"
      isDestructive
      isPending={removal.isPending}
      onConfirm={() => removal.run({ removesNumber })}
      onCancel={onCancel}
    >
      {(removal.isEmergencyContact || removal.isAllowedCaller) && (
        <ListCard isInset>
          <ListRow
            icon={PhoneOff}
            tone="danger"
            title={TOGGLE_LABEL}
            subtitle={
              removal.isEmergencyContact
                ? 'It’s an emergency contact'
                : 'It’s an allowed caller'
            }
            accessory={
              <Toggle
                label={TOGGLE_LABEL}
                value={removesNumber}
                isDisabled={removal.isPending}
                onChange={setRemovesNumber}
              />
            }
          />
        </ListCard>
      )}
    </SheetConfirmation>
  );
}
