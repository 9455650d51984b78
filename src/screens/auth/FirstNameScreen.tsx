import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { FormIntroduction } from '../../components/FormIntroduction';
import { HeaderRow } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useNameForm } from '../../hooks/account/useNameForm';

export function FirstNameScreen(): ReactNode {
  const form = useNameForm();
  return (
    <Screen
      header={<HeaderRow>{null}</HeaderRow>}
      footer={
        <Button
          label="Continue"
          isPending={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <FormIntroduction
        icon={Smile}
        title="Welcome to Pipit"
        message="What’s your name? The people you share a watch with will see it."
      />
      <Card>
        <TextField
          label="Your name"
          autoCapitalize="words"
          autoComplete="given-name"
          autoFocus
          enterKeyHint="done"
          {...form.inputProps}
        />
      </Card>
    </Screen>
  );
}
