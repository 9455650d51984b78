import { parsePhoneNumber } from '@pipit/domain/input/phoneNumber';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { ControlRow } from './controls';

const UNKNOWN_CALLER_NUMBER = '+1 541 555 0199';

interface IncomingCallFormProps {
  onCall: (phoneE164: string) => void;
}

export function IncomingCallForm({
  onCall,
}: IncomingCallFormProps): ReactElement {
  const [input, setInput] = useState(UNKNOWN_CALLER_NUMBER);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitCall(event: SyntheticEvent): void {
    event.preventDefault();
    const result = parsePhoneNumber(input, 'US');
    setErrorMessage(result.isValid ? null : result.message);
    if (result.isValid) {
      onCall(result.value);
    }
  }

  return (
    <form onSubmit={submitCall}>
      <ControlRow Icon={PhoneIncoming} label="Call from">
        <input
          type="tel"
          aria-label="Caller’s number"
          value={input}
          onChange={({ target }) => setInput(target.value)}
        />
        <button className="chip" aria-label="Dial the watch">
          Dial
        </button>
      </ControlRow>
      {errorMessage && <small role="alert">{errorMessage}</small>}
    </form>
  );
}
