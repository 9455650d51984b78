import { HISTORY_RETENTION_DAYS } from '@pipit/domain/limits';
import Ear from 'lucide-react-native/icons/ear';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RelationshipField } from '../../components/fields/RelationshipField';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useInvitationForm } from '../../hooks/settings/useInvitationForm';
import { useNickname } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';

export function InviteGuardianScreen({
  route,
}: ScreenProps<'InviteGuardian'>): ReactNode {
  const { watchId } = route.params;
  const nickname = useNickname(watchId);
  const form = useInvitationForm(watchId);
  return (
    <Screen
      header={<Header title="Invite a guardian" />}
      footer={
        <Button
          label="Send invitation"
          isPending={form.isSending}
          onPress={form.sendInvitation}
        />
      }
    >
      <Card>
        <TextField
          label="Their email address"
          placeholder="name@example.com"
          hint="They don’t need a Pipit account yet."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="done"
          {...form.emailInputProps}
        />
        <RelationshipField
          label={`They are ${nickname}’s`}
          {...form.relationshipInputProps}
        />
      </Card>
      <Section
        title="What you’ll share"
        footnote="Invite only people you trust. You can remove them at any time."
      >
        <ListCard>
          <ListRow
            icon={MapPin}
            tone="success"
            title="Location and history"
            subtitle={`Where ${nickname} is, and the last ${HISTORY_RETENTION_DAYS} days`}
          />
          <ListRow
            icon={Ear}
            title="Listen"
            subtitle={`They can hear what’s around ${nickname}`}
          />
          <ListRow
            icon={Siren}
            tone="info"
            title="Calls, messages and alerts"
            subtitle="Including every SOS"
          />
        </ListCard>
      </Section>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
