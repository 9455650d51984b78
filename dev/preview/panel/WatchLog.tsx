import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type {
  DownlinkMessage,
  VoiceClipPayload,
} from '@pipit/domain/types/watchApi';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ear from 'lucide-react-native/icons/ear';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { WatchCall, WatchState } from '../../simulator/watchState';
import { LogEntry } from './controls';

const CALL_ENTRIES = {
  outgoing: { Icon: PhoneOutgoing, label: 'Call key dials, in this order' },
  listen: { Icon: Ear, label: 'Silent listen call to' },
  accepted: { Icon: PhoneIncoming, label: 'Accepted a call from' },
  blocked: { Icon: PhoneOff, label: 'Blocked a call from' },
  failed: { Icon: PhoneMissed, label: 'Call failed: no power or signal' },
};

function playClip({ mimeType, audioBase64 }: VoiceClipPayload): void {
  new Audio(`data:${mimeType};base64,${audioBase64}`).play();
}

function MessageEntry({ message }: { message: DownlinkMessage }): ReactElement {
  return (
    <LogEntry Icon={MessageCircle} label={`From ${message.senderLabel}`}>
      {message.kind === 'text' ? (
        message.text
      ) : (
        <button className="chip" onClick={() => playClip(message)}>
          <Play size={12} /> Play {message.durationS} s
        </button>
      )}
    </LogEntry>
  );
}

function CallEntry({ call }: { call: WatchCall }): ReactElement {
  return (
    <LogEntry {...CALL_ENTRIES[call.kind]}>
      {call.phonesE164.map(phoneE164 => (
        <span key={phoneE164}>{formatPhoneNumber(phoneE164)}</span>
      ))}
    </LogEntry>
  );
}

/** Lists the watch's status, its last call and its messages, newest first. */
export function WatchLog({ watch }: { watch: WatchState }): ReactElement {
  const lastCall = watch.calls.at(-1);
  return (
    <ul
      className="log tall"
      data-empty-text="The watch’s messages and calls appear here."
    >
      {watch.reportError && (
        <LogEntry Icon={TriangleAlert} label="Last report">
          {watch.reportError}
        </LogEntry>
      )}
      {!watch.hasSignal && (
        <LogEntry Icon={CloudOff} label="No signal">
          Items buffered: {watch.queuedItemCount}
        </LogEntry>
      )}
      {watch.isInSchoolMode && (
        <LogEntry Icon={GraduationCap} label="School mode">
          Messages held: {watch.heldMessages.length}
        </LogEntry>
      )}
      {lastCall && <CallEntry call={lastCall} />}
      {watch.messages.toReversed().map(message => (
        <MessageEntry key={message.id} message={message} />
      ))}
    </ul>
  );
}
