import CameraOff from 'lucide-react-native/icons/camera-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ChildProfileFields } from '../../components/fields/ChildProfileFields';
import { FieldError } from '../../components/fields/Field';
import { RelationshipField } from '../../components/fields/RelationshipField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { PairingForm } from '../../hooks/pairing/usePairingForm';
import type { QrScan } from '../../hooks/pairing/useQrScan';
import { ImeiCard } from './ImeiCard';
import { PairingHeader } from './PairingHeader';

interface DetailsStepProps {
  scan: QrScan;
  form: PairingForm;
}

export function DetailsStep({ scan, form }: DetailsStepProps): ReactNode {
  const { errorMessage, failureReason, isPending, clearError } = form.pairing;
  const isAlreadyBound = failureReason === 'watch_already_bound';
  const nickname = form.profile.nickname.parsedValue;
  return (
    <Screen
      header={<PairingHeader stepNumber={2} />}
      footer={
        <>
          {errorMessage !== undefined && !isAlreadyBound && (
            <FieldError
              message={
                failureReason === 'already_guardian'
                  ? 'This watch is already in your list.'
                  : errorMessage
              }
            />
          )}
          <Button
            label="Save"
            isDisabled={!form.canSave}
            isPending={isPending}
            onPress={form.saveForm}
          />
        </>
      }
    >
      {!scan.credentials && (
        <>
          {scan.cameraState === 'denied' && (
            <Banner
              icon={CameraOff}
              title="The camera is off"
              message="Type the IMEI instead."
              action={{ label: 'Settings', onPress: scan.openSettings }}
            />
          )}
          {scan.cameraState === 'failed' && (
            <Banner
              icon={CameraOff}
              title="The camera didn’t start"
              message="Type the IMEI instead."
            />
          )}
          <ImeiCard field={form.imei} />
        </>
      )}
      <Text role="heading" variant="title">
        Who will wear it?
      </Text>
      <ChildProfileFields form={form.profile}>
        <RelationshipField
          label={nickname ? `You are ${nickname}’s` : 'You are their'}
          {...form.relationship.inputProps}
        />
      </ChildProfileFields>
      {isAlreadyBound && (
        <ConfirmDialog
          icon={Users}
          title="This watch is already paired"
          message="Ask its primary guardian to add you. They’ll see your name and email address."
          confirmLabel="Request access"
          isPending={form.accessRequest.isPending}
          onConfirm={form.accessRequest.run}
          onCancel={clearError}
        />
      )}
    </Screen>
  );
}
