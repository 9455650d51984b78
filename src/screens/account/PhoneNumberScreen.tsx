import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { usePreventRemove } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeEntryLayout } from '../../components/CodeEntryLayout';
import { TextField } from '../../components/fields/TextField';
import { FormIntroduction } from '../../components/FormIntroduction';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import {
  usePhoneCode,
  usePhoneNumberForm,
} from '../../hooks/account/usePhoneVerification';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';

const HEADER_TITLE = 'Phone number';

export function PhoneNumberScreen(): ReactNode {
  const [unverifiedPhoneE164, setUnverifiedPhoneE164] = useState<string | null>(
    null,
  );
  const [isVerified, setIsVerified] = useState(false);
  const form = usePhoneNumberForm(setUnverifiedPhoneE164);

  usePreventRemove(unverifiedPhoneE164 !== null && !isVerified, () =>
    setUnverifiedPhoneE164(null),
  );
  useGoBackWhen(isVerified);

  if (unverifiedPhoneE164) {
    return (
      <CodeStep
        phoneE164={unverifiedPhoneE164}
        onVerified={() => setIsVerified(true)}
      />
    );
  }
  return (
    <Screen
      header={<Header title={HEADER_TITLE} />}
      footer={
        <Button
          label="Text me a code"
          isPending={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <FormIntroduction
        icon={Smartphone}
        title="Where can we reach you?"
        message="SOS texts go to this number, and the watch calls it for Listen and the call key."
      />
      <Card>
        <TextField
          label="Your mobile number"
          placeholder="+1 555 123 4567"
          hint="We’ll text you a code to check it."
          inputMode="tel"
          autoComplete="tel"
          autoFocus
          enterKeyHint="send"
          {...form.inputProps}
        />
      </Card>
    </Screen>
  );
}

function CodeStep({
  phoneE164,
  onVerified,
}: {
  phoneE164: string;
  onVerified: () => void;
}): ReactNode {
  return (
    <CodeEntryLayout
      entry={usePhoneCode(phoneE164, onVerified)}
      headerTitle={HEADER_TITLE}
      icon={MessageCircle}
      title="Check your texts"
      recipient={formatPhoneNumber(phoneE164)}
    />
  );
}
