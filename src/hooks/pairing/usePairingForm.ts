import { parseImei } from '@pipit/domain/input/imei';
import { parseName } from '@pipit/domain/input/name';
import type { PairingCredentials } from '@pipit/domain/pairingUri';
import { useState } from 'react';
import { getPhoneTimeZone } from '../../format/locale';
import { requestAccess } from '../../services/accessRequestService';
import { pairWatch } from '../../services/pairingService';
import { addPendingPhoto } from '../../store/slices/pairingSlice';
import { useAction, type Action } from '../useAction';
import {
  useChildProfileForm,
  type ChildProfileForm,
  type ChildProfileValues,
} from '../useChildProfileForm';
import { useField, type FormField } from '../useField';
import { useSession } from '../useSession';
import { useAppDispatch } from '../useStore';

interface PairingValues extends ChildProfileValues {
  imei: string;
  relationship: string;
}

export interface PairingForm {
  imei: FormField<string>;
  profile: ChildProfileForm;
  relationship: FormField<string>;
  hasChanges: boolean;
  canSave: boolean;
  saveForm: () => void;
  pairing: Action<[PairingValues]>;
  accessRequest: Action;
  /** Set once the server has accepted the claim. */
  claimId: string | null;
  isAccessRequested: boolean;
}

export function usePairingForm(
  credentials: PairingCredentials | null,
): PairingForm {
  const session = useSession();
  const dispatch = useAppDispatch();
  const imeiField = useField(parseImei);
  const relationshipField = useField(parseName);
  const profile = useChildProfileForm();
  const [claimId, setClaimId] = useState<string | null>(null);
  const [isAccessRequested, setIsAccessRequested] = useState(false);
  const imei = credentials?.imei ?? imeiField.parsedValue;
  const relationship = relationshipField.parsedValue;

  const pairing = useAction(
    async ({ photo, ...values }: PairingValues) => {
      const watchId = await pairWatch(session, {
        ...values,
        pairingToken: credentials?.pairingToken,
        timeZone: getPhoneTimeZone(),
      });
      if (photo) {
        dispatch(addPendingPhoto({ watchId, photo }));
      }
      setClaimId(watchId);
    },
    { isErrorInline: true },
  );

  const accessRequest = useAction(
    async () => {
      if (!imei || !relationship) {
        throw new Error('requestAccess needs a valid imei and relationship');
      }
      await requestAccess(session, { imei, relationship });
      setIsAccessRequested(true);
    },
    { successMessage: 'Request sent' },
  );

  return {
    imei: imeiField,
    profile,
    relationship: relationshipField,
    hasChanges: imeiField.hasChanged || profile.hasChanges,
    canSave: imei !== undefined,
    saveForm() {
      const profileValues = profile.validateForm();
      relationshipField.validateInput();
      if (imei && relationship && profileValues) {
        pairing.run({ ...profileValues, imei, relationship });
      }
    },
    pairing,
    accessRequest,
    claimId,
    isAccessRequested,
  };
}
