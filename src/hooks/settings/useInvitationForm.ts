import { parseEmail } from '@pipit/domain/input/email';
import { parseName } from '@pipit/domain/input/name';
import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { inviteGuardian } from '../../services/guardianService';
import { useField, type FieldInputProps } from '../useField';
import { useGoBackWhen } from '../useGoBackWhen';
import { useSession } from '../useSession';
import {
  useSingleFieldForm,
  type SingleFieldForm,
} from '../useSingleFieldForm';

interface InvitationForm {
  emailInputProps: SingleFieldForm['inputProps'];
  relationshipInputProps: FieldInputProps;
  hasUnsavedChanges: boolean;
  isSending: boolean;
  sendInvitation: () => void;
}

export function useInvitationForm(watchId: string): InvitationForm {
  const session = useSession();
  const showToast = useToast();
  const emailField = useField(parseEmail);
  const relationshipField = useField(parseName);
  const [isSent, setIsSent] = useState(false);
  const emailForm = useSingleFieldForm(emailField, async email => {
    const relationship = relationshipField.inputProps.value;
    await inviteGuardian(session, { watchId, email, relationship });
    showToast('Invitation sent');
    setIsSent(true);
  });
  useGoBackWhen(isSent);

  function sendInvitation(): void {
    emailField.validateInput();
    if (relationshipField.validateInput()) {
      emailForm.submitForm();
    }
  }

  return {
    emailInputProps: {
      ...emailForm.inputProps,
      onSubmitEditing: emailField.validateInput,
    },
    relationshipInputProps: relationshipField.inputProps,
    hasUnsavedChanges:
      !isSent && (emailField.hasChanged || relationshipField.hasChanged),
    isSending: emailForm.isPending,
    sendInvitation,
  };
}
