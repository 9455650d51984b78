import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Footprints from 'lucide-react-native/icons/footprints';
import Power from 'lucide-react-native/icons/power';
import Signal from 'lucide-react-native/icons/signal';
import Watch from 'lucide-react-native/icons/watch';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import type { WatchState } from '../../simulator/watchState';
import { TOWN, type LandmarkId } from '../../town/coordinates';
import { ControlRow, SwitchRow } from './controls';
import { IncomingCallForm } from './IncomingCallForm';
import type { ControlSender } from './panelClient';

const LANDMARK_IDS = Object.keys(TOWN) as LandmarkId[];
const SWITCHES = [
  { label: 'Power', Icon: Power, field: 'isPoweredOn', control: 'setPower' },
  { label: 'Signal', Icon: Signal, field: 'hasSignal', control: 'setSignal' },
  { label: 'On wrist', Icon: Watch, field: 'isOnWrist', control: 'setOnWrist' },
  { label: 'Charging', Icon: Zap, field: 'isCharging', control: 'setCharging' },
] as const;

interface WatchConditionsProps {
  watch: WatchState;
  sendControl: ControlSender;
}

/** Sends the level on release: one report per step of a drag would exceed the rate limit. */
function BatterySlider({
  watch,
  sendControl,
}: WatchConditionsProps): ReactElement {
  const [batteryPct, setBatteryPct] = useState(watch.batteryPct);
  const sendLevel = (): void => sendControl('setBattery', batteryPct);
  return (
    <ControlRow Icon={BatteryMedium} label="Battery">
      <input
        type="range"
        aria-label="Battery"
        min={1}
        value={batteryPct}
        style={{ backgroundSize: `${batteryPct}%` }}
        onChange={({ target }) => setBatteryPct(target.valueAsNumber)}
        onPointerUp={sendLevel}
        onKeyUp={sendLevel}
      />
      <b>{batteryPct}%</b>
    </ControlRow>
  );
}

export function WatchConditions({
  watch,
  sendControl,
}: WatchConditionsProps): ReactElement {
  return (
    <div>
      <div className="switch-grid">
        {SWITCHES.map(({ label, Icon, field, control }) => (
          <SwitchRow
            key={field}
            Icon={Icon}
            label={label}
            isOn={watch[field]}
            onChange={isOn => sendControl(control, isOn)}
          />
        ))}
      </div>
      <BatterySlider watch={watch} sendControl={sendControl} />
      <IncomingCallForm
        onCall={phoneE164 => sendControl('receiveCall', phoneE164)}
      />
      <ControlRow Icon={Footprints} label="Walk to">
        {watch.destinationId && <small>On the way…</small>}
      </ControlRow>
      <div className="landmarks">
        {LANDMARK_IDS.map(landmarkId => (
          <button
            key={landmarkId}
            className="chip"
            aria-label={`Walk to ${landmarkId}`}
            aria-pressed={landmarkId === watch.destinationId}
            onClick={() => sendControl('walkToLandmark', landmarkId)}
          >
            {landmarkId}
          </button>
        ))}
      </div>
    </div>
  );
}
