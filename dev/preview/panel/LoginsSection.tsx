import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { LOOPBACK_HOST } from '../../environments';
import type { TestLogin } from '../server/panelApi';
import { Section } from './controls';
import { fetchCustomToken } from './panelClient';

/** Browsers keep storage per origin, so the other host name is a phone with its own session. */
function getSecondPhoneUrl(): string {
  const { hostname, port } = window.location;
  return `http://${hostname === LOOPBACK_HOST ? 'localhost' : LOOPBACK_HOST}:${port}`;
}

interface LoginsSectionProps {
  logins: TestLogin[];
  onSignIn: (customToken: string) => void;
}

export function LoginsSection({
  logins,
  onSignIn,
}: LoginsSectionProps): ReactElement {
  return (
    <Section title="Test logins">
      <a className="section-link" href={getSecondPhoneUrl()} target="_blank">
        Second phone <ExternalLink size={13} />
      </a>
      <div className="logins">
        {logins.map(({ email, displayName, description }) => (
          <button
            key={email}
            title={email}
            aria-label={`Sign in as ${displayName}`}
            onClick={() => fetchCustomToken(email).then(onSignIn)}
          >
            <span>{displayName[0]}</span>
            <strong>{displayName}</strong>
            <small>{description}</small>
          </button>
        ))}
      </div>
    </Section>
  );
}
