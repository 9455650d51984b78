import { parseEmail } from '@pipit/domain/input/email';
import { parseName } from '@pipit/domain/input/name';
import { useState } from 'react';
import { inviteGuardian } from '../../services/guardianService';
import { useAction } from '../useAction';
import { useField, type FieldInputProps } from '../useField';
import { useGoBackWhen } from '../useGoBackWhen';
import { useSession } from '../useSession';

interface InvitationForm {
  emailInputProps: FieldInputProps;
  relationshipInputProps: FieldInputProps;
  hasUnsavedChanges: boolean;
  isSending: boolean;
  sendInvitation: () => Promise<void>;
}

export function useInvitationForm(watchId: string): InvitationForm {
  const session = useSession();
  const emailField = useField(parseEmail);
  const relationshipField = useField(parseName);
  const [isSent, setIsSent] = useState(false);
  const sending = useAction(
    (email: string, relationship: string) =>
      inviteGuardian(session, { watchId, email, relationship }),
    { successMessage: 'Invitation sent' },
  );
  useGoBackWhen(isSent);

  async function sendInvitation(): Promise<void> {
    const email = emailField.validateInput();
    const relationship = relationshipField.validateInput();
    if (email && relationship && (await sending.run(email, relationship))) {
      setIsSent(true);
    }
  }

  return {
    emailInputProps: emailField.inputProps,
    relationshipInputProps: relationshipField.inputProps,
    hasUnsavedChanges:
      !isSent && (emailField.hasChanged || relationshipField.hasChanged),
    isSending: sending.isPending,
    sendInvitation,
  };
}
