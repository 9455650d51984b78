import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import { SECOND_MS } from '@pipit/domain/limits';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';
import { isLiveTracking } from '../../simulator/configRules';
import type { WatchCall, WatchState } from '../../simulator/watchState';
import { useClockText } from '../phone/useClockText';

const CALL_DURATION_MS = 5 * SECOND_MS;

function QrCode({ value }: { value: string }): ReactElement {
  const { size, data } = createQrCode(value, {
    errorCorrectionLevel: 'L',
  }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return (
    <svg
      className="qr-code"
      role="img"
      aria-label="Pairing QR code"
      viewBox={`0 0 ${size} ${size}`}
    >
      <path d={squares.join('')} />
    </svg>
  );
}

function Clock(): ReactElement {
  return <strong>{useClockText()}</strong>;
}

/** A listen call is silent, so the screen does not show it. */
function findVisibleCall({ calls }: WatchState): WatchCall | undefined {
  return calls.findLast(
    ({ kind, startedAt }) =>
      (kind === 'outgoing' || kind === 'accepted') &&
      Date.now() - startedAt < CALL_DURATION_MS,
  );
}

function CallFace({ call }: { call: WatchCall }): ReactElement {
  return (
    <>
      <PhoneCall size={32} />
      {call.kind === 'outgoing' ? 'Calling' : 'Call from'}
      <b>{formatPhoneNumber(call.phonesE164[0])}</b>
    </>
  );
}

function HomeFace({ watch }: { watch: WatchState }): ReactElement {
  const { config, batteryPct, hasSignal, messages, steps } = watch;
  const message = messages.at(-1);
  return (
    <>
      {config && isLiveTracking(config, Date.now()) ? (
        <mark>SOS sent</mark>
      ) : (
        <span>{hasSignal ? `${batteryPct}%` : 'No signal'}</span>
      )}
      <Clock />
      {message ? (
        <q>
          <b>{message.senderLabel}:</b>{' '}
          {message.kind === 'text' ? message.text : 'Voice message'}
        </q>
      ) : (
        <span>
          <Footprints size={13} /> {Math.round(steps).toLocaleString()}
        </span>
      )}
    </>
  );
}

function ScreenContent({ watch }: { watch: WatchState }): ReactElement {
  const { config } = watch;
  const call = findVisibleCall(watch);
  if (config?.confirmationCode) {
    return (
      <>
        Same code in the app?
        <strong>{config.confirmationCode}</strong>
        Press the call key
      </>
    );
  }
  if (config?.pairingUri) {
    return <QrCode value={config.pairingUri} />;
  }
  if (watch.isRinging) {
    return (
      <>
        <span className="ringing">
          <BellRing size={36} />
        </span>
        <b>Ringing</b>
        The call key stops it
      </>
    );
  }
  if (call) {
    return <CallFace call={call} />;
  }
  return watch.isInSchoolMode ? <Clock /> : <HomeFace watch={watch} />;
}

export function WatchScreen({ watch }: { watch: WatchState }): ReactElement {
  return (
    <div className="watch-body">
      <div className="watch-screen" role="group" aria-label="Watch screen">
        {watch.isPoweredOn && <ScreenContent watch={watch} />}
      </div>
    </div>
  );
}
