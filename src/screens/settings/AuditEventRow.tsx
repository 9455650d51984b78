import type { AuditEvent, AuditEventType } from '@pipit/domain/types/family';
import Ear from 'lucide-react-native/icons/ear';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import type { IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatAuditEvent } from '../../format/family';
import { formatTime } from '../../format/time';
import { useUserId } from '../../hooks/useSession';
import type { Tone } from '../../theme/themes';

const TILES: Record<AuditEventType, { icon: IconGlyph; tone: Tone }> = {
  watch_paired: { icon: Watch, tone: 'success' },
  listen_requested: { icon: Ear, tone: 'primary' },
  guardian_joined: { icon: UserPlus, tone: 'success' },
  guardian_left: { icon: LogOut, tone: 'neutral' },
  guardian_removed: { icon: UserMinus, tone: 'neutral' },
  primary_transferred: { icon: KeyRound, tone: 'warning' },
  contacts_changed: { icon: Phone, tone: 'info' },
  school_mode_changed: { icon: GraduationCap, tone: 'info' },
  allowed_callers_changed: { icon: ShieldCheck, tone: 'success' },
  sos_acknowledged: { icon: Siren, tone: 'danger' },
  sos_test_sent: { icon: Siren, tone: 'primary' },
};

interface AuditEventRowProps {
  event: AuditEvent;
  nickname: string;
}

export function AuditEventRow({
  event,
  nickname,
}: AuditEventRowProps): ReactNode {
  return (
    <ListRow
      {...TILES[event.type]}
      title={formatAuditEvent(event, nickname, useUserId())}
      subtitle={formatTime(event.createdAt)}
    />
  );
}
