import { useState } from 'react';
import { updateWatchProfile } from '../../services/watchService';
import { useAction } from '../useAction';
import {
  useChildProfileForm,
  type ChildProfileForm,
  type ChildProfileValues,
} from '../useChildProfileForm';
import { useGoBackWhen } from '../useGoBackWhen';
import { useSession } from '../useSession';
import { useWatch, useWatchAvatar } from '../useWatch';

interface WatchProfileForm {
  childProfile: ChildProfileForm;
  timeZone: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  setTimeZone: (timeZone: string) => void;
  saveProfile: () => Promise<void>;
}

export function useWatchProfileForm(watchId: string): WatchProfileForm {
  const session = useSession();
  const watch = useWatch(watchId);
  const childProfile = useChildProfileForm(
    watch,
    useWatchAvatar(watchId).photoDataUri,
  );
  const [timeZone, setTimeZone] = useState(watch.timeZone);
  const [isSaved, setIsSaved] = useState(false);
  const saving = useAction(
    (values: ChildProfileValues) =>
      updateWatchProfile(session, watchId, { ...values, timeZone }),
    { successMessage: 'Profile saved' },
  );
  useGoBackWhen(isSaved);

  async function saveProfile(): Promise<void> {
    const values = childProfile.validateForm();
    if (values && (await saving.run(values))) {
      setIsSaved(true);
    }
  }

  return {
    childProfile,
    timeZone,
    hasUnsavedChanges:
      !isSaved && (childProfile.hasChanges || timeZone !== watch.timeZone),
    isSaving: saving.isPending,
    setTimeZone,
    saveProfile,
  };
}
