import Mic from 'lucide-react-native/icons/mic';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import type { WatchState } from '../../simulator/watchState';
import type { ControlSender } from './panelClient';

const VOICE_DURATION_S = 4;

interface WatchKeysProps {
  watch: WatchState;
  sendControl: ControlSender;
}

export function WatchKeys({
  watch,
  sendControl,
}: WatchKeysProps): ReactElement {
  return (
    <fieldset className="watch-keys" disabled={!watch.isPoweredOn}>
      <button className="call-key" onClick={() => sendControl('pressCallKey')}>
        <Phone size={16} /> Call key
      </button>
      {/* The key's CSS animation runs only while it is held, so its end is the long press. */}
      <button
        className="sos-key"
        onAnimationEnd={() => sendControl('pressSosKey')}
      >
        <Siren size={16} /> Hold for SOS
      </button>
      <button
        className="voice-key"
        disabled={watch.isInSchoolMode}
        onClick={() => sendControl('sendVoiceMessage', VOICE_DURATION_S)}
      >
        <Mic size={16} /> Voice key
      </button>
      <small>
        IMEI <span>{watch.imei}</span>
      </small>
    </fieldset>
  );
}
