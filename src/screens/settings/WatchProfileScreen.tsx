import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChildProfileFields } from '../../components/fields/ChildProfileFields';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useWatchProfileForm } from '../../hooks/settings/useWatchProfileForm';
import { useIsPrimaryGuardian, useWatch } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { ReadOnlyProfile } from './ReadOnlyProfile';
import { TimeZoneField } from './TimeZoneField';

export function WatchProfileScreen({
  route,
}: ScreenProps<'WatchProfile'>): ReactNode {
  const { watchId } = route.params;
  return useIsPrimaryGuardian(watchId) ? (
    <ProfileEditor watchId={watchId} />
  ) : (
    <ReadOnlyProfile watchId={watchId} />
  );
}

function ProfileEditor({ watchId }: { watchId: string }): ReactNode {
  const form = useWatchProfileForm(watchId);
  const { imei } = useWatch(watchId);
  return (
    <Screen
      header={<Header title="Edit profile" />}
      footer={
        <Button
          label="Save"
          isPending={form.isSaving}
          onPress={form.saveProfile}
        />
      }
    >
      <ChildProfileFields form={form.childProfile}>
        <TimeZoneField value={form.timeZone} onChange={form.setTimeZone} />
      </ChildProfileFields>
      <Text variant="secondary" color="textSecondary" isCentered selectable>
        IMEI {imei}
      </Text>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
