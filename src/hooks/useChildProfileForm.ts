import { parseName } from '@pipit/domain/input/name';
import { MAX_MEDIA_BASE64_LENGTH } from '@pipit/domain/limits';
import type { IsoDate } from '@pipit/domain/types/common';
import type { AvatarId, WatchProfile } from '@pipit/domain/types/watch';
import { useState } from 'react';
import { useAdapters } from '../contexts/DependenciesContext';
import { useToast } from '../contexts/ToastContext';
import { formatDataUri } from '../format/dataUri';
import type { PickedPhoto } from '../platform/adapters';
import { useField, usePhoneNumberField, type FormField } from './useField';

export interface ChildProfileValues extends Pick<
  WatchProfile,
  'nickname' | 'birthdate' | 'simE164' | 'avatarId'
> {
  /** Undefined when unchanged; null when an avatar replaces the saved photo. */
  photo?: PickedPhoto | null;
}

export interface ChildProfileForm {
  nickname: FormField<string>;
  simNumber: FormField<string>;
  birthdate: IsoDate | null;
  avatarId: AvatarId;
  photoDataUri?: string;
  hasChanges: boolean;
  setBirthdate: (birthdate: IsoDate | null) => void;
  selectAvatar: (avatarId: AvatarId) => void;
  pickPhoto: () => Promise<void>;
  /** Shows each field's error. Returns undefined when a field is invalid. */
  validateForm: () => ChildProfileValues | undefined;
}

/** The state of ChildProfileFields. Both arguments are unset during pairing. */
export function useChildProfileForm(
  savedProfile?: WatchProfile,
  savedPhotoDataUri?: string,
): ChildProfileForm {
  const { photoPicker } = useAdapters();
  const showToast = useToast();
  const initialBirthdate = savedProfile?.birthdate ?? null;
  const initialAvatarId = savedProfile?.avatarId ?? 'fox';
  const nicknameField = useField(parseName, savedProfile?.nickname);
  const simNumberField = usePhoneNumberField(savedProfile?.simE164);
  const [birthdate, setBirthdate] = useState(initialBirthdate);
  const [avatarId, setAvatarId] = useState(initialAvatarId);
  const [photo, setPhoto] = useState<ChildProfileValues['photo']>();

  async function pickPhoto(): Promise<void> {
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (
        pickedPhoto &&
        pickedPhoto.contentBase64.length > MAX_MEDIA_BASE64_LENGTH
      ) {
        showToast('That photo is too large. Try another one.', 'danger');
      } else if (pickedPhoto) {
        setPhoto(pickedPhoto);
      }
    } catch {
      showToast('We couldn’t open that photo. Try another one.', 'danger');
    }
  }

  function getPhotoDataUri(): string | undefined {
    if (photo === undefined) {
      return savedPhotoDataUri;
    }
    return photo ? formatDataUri(photo) : undefined;
  }

  return {
    nickname: nicknameField,
    simNumber: simNumberField,
    birthdate,
    avatarId,
    photoDataUri: getPhotoDataUri(),
    hasChanges:
      nicknameField.hasChanged ||
      simNumberField.hasChanged ||
      birthdate !== initialBirthdate ||
      avatarId !== initialAvatarId ||
      photo !== undefined,
    setBirthdate,
    selectAvatar(selectedAvatarId) {
      setAvatarId(selectedAvatarId);
      setPhoto(savedProfile?.photoUri ? null : undefined);
    },
    pickPhoto,
    validateForm() {
      const nickname = nicknameField.validateInput();
      const simE164 = simNumberField.validateInput();
      return nickname && simE164
        ? { nickname, simE164, birthdate, avatarId, photo }
        : undefined;
    },
  };
}
