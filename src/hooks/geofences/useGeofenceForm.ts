import { getGeofenceCenter } from '@pipit/domain/geofence';
import { parseName } from '@pipit/domain/input/name';
import { MAX_GEOFENCES } from '@pipit/domain/limits';
import type { Coordinate, WithId } from '@pipit/domain/types/common';
import type {
  ExpectedArrival,
  Geofence,
  GeofenceIconId,
  GeofenceTrigger,
} from '@pipit/domain/types/geofence';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { suggestGeofenceIconId } from '../../format/geofence';
import { createGeofence, updateGeofence } from '../../services/geofenceService';
import { useAction } from '../useAction';
import { useField, type FieldInputProps } from '../useField';
import { useGoBackWhen } from '../useGoBackWhen';
import { useSession } from '../useSession';
import { useGeofences, useWatch } from '../useWatch';

const DEFAULT_RADIUS_M = 200;

interface GeofenceDraft {
  /** Null until the user chooses one, when the watch has no fix. */
  center: Coordinate | null;
  radiusM: number;
  trigger: GeofenceTrigger;
  /** While undefined, the icon follows the name. */
  iconId?: GeofenceIconId;
  expectedArrival: ExpectedArrival | null;
}

export interface GeofenceForm {
  draft: Required<GeofenceDraft>;
  updateDraft: (changes: Partial<GeofenceDraft>) => void;
  nameInputProps: FieldInputProps;
  hasChanges: boolean;
  /** True for a new geofence on a watch that already has MAX_GEOFENCES. */
  exceedsLimit: boolean;
  isSaving: boolean;
  submitForm: () => void;
}

function createDraft(
  geofence: Geofence | undefined,
  position: Coordinate | null,
): GeofenceDraft {
  return {
    center: geofence ? getGeofenceCenter(geofence) : position,
    radiusM: geofence?.radiusM ?? DEFAULT_RADIUS_M,
    trigger: geofence?.trigger ?? 'both',
    iconId: geofence?.iconId,
    expectedArrival: geofence?.expectedArrival ?? null,
  };
}

/** Edits geofence or, without one, a new geofence at initialCenter or else at the latest fix. */
export function useGeofenceForm(
  watchId: string,
  geofence?: WithId<Geofence>,
  initialCenter?: Coordinate,
): GeofenceForm {
  const session = useSession();
  const { latestFix } = useWatch(watchId);
  const [newGeofenceId] = useState(() => createUuid());
  const otherGeofences = useGeofences(watchId).filter(
    ({ id }) => id !== newGeofenceId,
  );
  const [initialDraft] = useState(() =>
    createDraft(geofence, initialCenter ?? latestFix),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSaved, setIsSaved] = useState(false);
  const nameField = useField(parseName, geofence?.name);
  const iconId =
    draft.iconId ?? suggestGeofenceIconId(nameField.inputProps.value);

  const saving = useAction(
    async (name: string, center: Coordinate) => {
      const settings = {
        name,
        iconId,
        centerLat: center.lat,
        centerLng: center.lng,
        radiusM: draft.radiusM,
        trigger: draft.trigger,
        expectedArrival: draft.expectedArrival,
      };
      await (geofence
        ? updateGeofence(session, watchId, geofence, settings)
        : createGeofence(session, watchId, newGeofenceId, settings));
      setIsSaved(true);
    },
    { successMessage: 'Fence saved' },
  );
  useGoBackWhen(isSaved);

  const hasDraftChanged =
    JSON.stringify(draft) !== JSON.stringify(initialDraft);
  return {
    draft: { ...draft, iconId },
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    nameInputProps: nameField.inputProps,
    hasChanges: !isSaved && (nameField.hasChanged || hasDraftChanged),
    exceedsLimit: !geofence && otherGeofences.length >= MAX_GEOFENCES,
    isSaving: saving.isPending,
    submitForm() {
      const name = nameField.validateInput();
      if (name !== undefined && draft.center) {
        saving.run(name, draft.center);
      }
    },
  };
}
