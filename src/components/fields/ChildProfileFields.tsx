import { subYears } from 'date-fns/subYears';
import type { ReactNode } from 'react';
import type { ChildProfileForm } from '../../hooks/useChildProfileForm';
import { Card } from '../Card';
import { AvatarField } from './AvatarField';
import { DateField } from './DateField';
import { TextField } from './TextField';

const TYPICAL_AGE_YEARS = 7;

interface ChildProfileFieldsProps {
  form: ChildProfileForm;
  /** Further fields at the end of the card. */
  children: ReactNode;
}

/** The fields that pairing and Watch settings share. */
export function ChildProfileFields({
  form,
  children,
}: ChildProfileFieldsProps): ReactNode {
  const today = new Date();
  return (
    <>
      <AvatarField
        avatarId={form.avatarId}
        photoDataUri={form.photoDataUri}
        onSelectAvatar={form.selectAvatar}
        onPickPhoto={form.pickPhoto}
      />
      <Card>
        <TextField
          label="Nickname"
          placeholder="What you call them"
          autoCapitalize="words"
          autoComplete="off"
          {...form.nickname.inputProps}
        />
        <DateField
          label="Birthdate (optional)"
          value={form.birthdate}
          initialDate={subYears(today, TYPICAL_AGE_YEARS)}
          maximumDate={today}
          onChange={form.setBirthdate}
        />
        <TextField
          label="Watch SIM number"
          placeholder="The watch’s phone number"
          inputMode="tel"
          autoComplete="off"
          {...form.simNumber.inputProps}
        />
        {children}
      </Card>
    </>
  );
}
