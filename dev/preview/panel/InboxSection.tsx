import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { getSmsRecipient } from '../../mail/getSmsRecipient';
import type { CaughtMessage } from '../../mail/startMailServer';
import { LogEntry, Section } from './controls';

function InboxEntry({ message }: { message: CaughtMessage }): ReactElement {
  const phoneE164 = getSmsRecipient(message);
  return phoneE164 ? (
    <LogEntry
      Icon={MessageSquareText}
      label={`SMS to ${formatPhoneNumber(phoneE164)}`}
    >
      {message.text}
    </LogEntry>
  ) : (
    <LogEntry Icon={Mail} label={`Mail to ${message.to}`}>
      <strong>{message.subject}</strong>
      {message.text}
    </LogEntry>
  );
}

export function InboxSection({
  messages,
}: {
  messages: CaughtMessage[];
}): ReactElement {
  return (
    <Section title="Mail and SMS">
      <ul
        className="log tall"
        data-empty-text="Sign-in codes, invitations and SOS texts arrive here."
      >
        {messages
          .map((message, index) => <InboxEntry key={index} message={message} />)
          .reverse()}
      </ul>
    </Section>
  );
}
