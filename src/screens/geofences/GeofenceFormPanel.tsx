import type { WithId } from '@pipit/domain/types/common';
import type { Geofence, GeofenceTrigger } from '@pipit/domain/types/geofence';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Field } from '../../components/fields/Field';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { MapPanel } from '../../components/map/MapScreen';
import type { GeofenceForm } from '../../hooks/geofences/useGeofenceForm';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useNickname } from '../../hooks/useWatch';
import { DeleteGeofenceButton } from './DeleteGeofenceButton';
import { ExpectedArrivalField } from './ExpectedArrivalField';
import { GeofenceLimitBanner } from './GeofenceLimitBanner';
import { GeofenceNameField } from './GeofenceNameField';
import { RadiusField } from './RadiusField';

const TRIGGER_OPTIONS: { value: GeofenceTrigger; label: string }[] = [
  { value: 'enter', label: 'Enters' },
  { value: 'leave', label: 'Leaves' },
  { value: 'both', label: 'Both' },
];

interface GeofenceFormPanelProps {
  watchId: string;
  geofence?: WithId<Geofence>;
  form: GeofenceForm;
}

export function GeofenceFormPanel({
  watchId,
  geofence,
  form,
}: GeofenceFormPanelProps): ReactNode {
  const nickname = useNickname(watchId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft, updateDraft, exceedsLimit } = form;
  return (
    <MapPanel
      footer={
        <Button
          label="Save"
          isPending={form.isSaving}
          isDisabled={exceedsLimit || !draft.center}
          onPress={form.submitForm}
        />
      }
    >
      {/* Above the keyboard, the panel of a small phone has space for the name field only. */}
      {!isKeyboardVisible && (
        <>
          <ConnectionBanner message="Connect to save this fence." />
          {exceedsLimit && <GeofenceLimitBanner />}
          {geofence?.enabled === false && (
            <Banner
              icon={Pause}
              tone="neutral"
              title="Paused: this fence sends no alerts"
            />
          )}
          {!draft.center && (
            <Banner
              icon={MapPin}
              tone="info"
              title={`No position for ${nickname} yet`}
              message="Search a place or tap the map."
            />
          )}
        </>
      )}
      <GeofenceNameField
        form={form}
        action={
          geofence && (
            <DeleteGeofenceButton watchId={watchId} geofence={geofence} />
          )
        }
      />
      <RadiusField
        radiusM={draft.radiusM}
        onChange={radiusM => updateDraft({ radiusM })}
      />
      <Field label={`Alert us when ${nickname}`}>
        <SegmentedControl
          label={`Alert us when ${nickname}`}
          options={TRIGGER_OPTIONS}
          value={draft.trigger}
          onChange={trigger => updateDraft({ trigger })}
        />
      </Field>
      <ExpectedArrivalField
        watchId={watchId}
        value={draft.expectedArrival}
        onChange={expectedArrival => updateDraft({ expectedArrival })}
      />
    </MapPanel>
  );
}
