import type {
  Alert,
  AlertType,
  WatchOffReason,
} from '@pipit/domain/types/alert';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Power from 'lucide-react-native/icons/power';
import Siren from 'lucide-react-native/icons/siren';
import Watch from 'lucide-react-native/icons/watch';
import type { IconGlyph } from '../../components/Icon';
import type { Tone } from '../../theme/themes';

interface AlertAppearance {
  icon: IconGlyph;
  tone: Tone;
}

const APPEARANCES_BY_TYPE: Record<AlertType, AlertAppearance> = {
  sos: { icon: Siren, tone: 'danger' },
  fence_enter: { icon: LogIn, tone: 'success' },
  fence_leave: { icon: LogOut, tone: 'info' },
  low_battery: { icon: BatteryLow, tone: 'warning' },
  watch_off: { icon: Power, tone: 'neutral' },
  arrival_missed: { icon: ClockAlert, tone: 'warning' },
  arrival_unconfirmed: { icon: CircleQuestionMark, tone: 'neutral' },
  arrival_late: { icon: CircleCheck, tone: 'success' },
};

const ICONS_BY_REASON: Record<WatchOffReason, IconGlyph> = {
  power_off: Power,
  wrist_removed: Watch,
  report_timeout: CloudOff,
};

export function getAlertAppearance({ type, reason }: Alert): AlertAppearance {
  const appearance = APPEARANCES_BY_TYPE[type];
  return reason ? { ...appearance, icon: ICONS_BY_REASON[reason] } : appearance;
}
