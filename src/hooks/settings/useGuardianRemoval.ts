import {
  editAllowedCallers,
  editEmergencyPhones,
} from '@pipit/domain/settingsEdits';
import type { Guardianship } from '@pipit/domain/types/family';
import { removeGuardian } from '../../services/guardianService';
import {
  updateAllowedCallers,
  updateEmergencyPhones,
} from '../../services/settingsService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';
import { useWatch } from '../useWatch';
import { useFamily } from './useFamily';

export interface GuardianRemoval extends Action<[{ removesNumber: boolean }]> {
  isEmergencyContact: boolean;
  isAllowedCaller: boolean;
}

/** Removes a co-guardian or cancels an invitation. */
export function useGuardianRemoval(
  { watchId, userId, state, relationship, phoneE164 }: Guardianship,
  onRemoved: () => void,
): GuardianRemoval {
  const session = useSession();
  const contactPhoneE164 = useFamily(watchId).emergencyPhonesE164.find(
    phone => phone === phoneE164,
  );
  const allowedCaller = useWatch(watchId).allowedCallers.callers.find(
    caller => caller.phoneE164 === phoneE164,
  );

  async function removeNumber(): Promise<void> {
    if (contactPhoneE164) {
      await updateEmergencyPhones(session, watchId, phonesE164 =>
        editEmergencyPhones(phonesE164, { oldItem: contactPhoneE164 }),
      );
    }
    if (allowedCaller) {
      await updateAllowedCallers(session, watchId, allowedCallers =>
        editAllowedCallers(allowedCallers, { oldItem: allowedCaller }),
      );
    }
  }

  const removal = useAction(
    async ({ removesNumber }: { removesNumber: boolean }) => {
      // Access ends first. removeGuardian is idempotent, so a failed step can be retried from here.
      await removeGuardian(session, { watchId, userId });
      if (removesNumber) {
        await removeNumber();
      }
      onRemoved();
    },
    {
      successMessage:
        state === 'invited'
          ? 'Invitation canceled'
          : `${relationship} was removed`,
    },
  );

  return {
    ...removal,
    isEmergencyContact: contactPhoneE164 !== undefined,
    isAllowedCaller: allowedCaller !== undefined,
  };
}
