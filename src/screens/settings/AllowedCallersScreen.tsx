import PhoneOff from 'lucide-react-native/icons/phone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { HeroIcon } from '../../components/HeroIcon';
import { Introduction } from '../../components/Introduction';
import { Screen } from '../../components/Screen';
import { formatGuardianList } from '../../format/family';
import { useFamily } from '../../hooks/settings/useFamily';
import { useAllowedCallersToggle } from '../../hooks/settings/useWatchSetting';
import { useUserId } from '../../hooks/useSession';
import { useIsPrimaryGuardian } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { FamilyCallerSection } from './FamilyCallerSection';
import { FamilyLoader } from './FamilyLoader';
import { NamedCallerSection } from './NamedCallerSection';
import { SettingToggleCard } from './SettingToggleCard';

export function AllowedCallersScreen({
  route,
}: ScreenProps<'AllowedCallers'>): ReactNode {
  const { watchId } = route.params;
  const userId = useUserId();
  const isPrimary = useIsPrimaryGuardian(watchId);
  const toggle = useAllowedCallersToggle(watchId);
  const guardiansWithoutNumber = useFamily(watchId).guardians.filter(
    guardian => !guardian.phoneE164,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const needsConfirmation = !toggle.value && guardiansWithoutNumber.length > 0;
  return (
    <Screen header={<Header title="Allowed callers" />}>
      <FamilyLoader watchId={watchId}>
        <Introduction
          image={<HeroIcon icon={ShieldCheck} tone="success" />}
          title="Choose who can call"
          message="For an hour after an SOS anyone can call, so emergency services get through."
        />
        <SettingToggleCard
          label="Block unknown callers"
          description={
            toggle.value
              ? 'Only the people below can call'
              : 'Anyone can call the watch'
          }
          setting={toggle}
          isReadOnly={!isPrimary}
          onChange={
            needsConfirmation ? () => setIsConfirming(true) : toggle.changeValue
          }
        />
        <FamilyCallerSection watchId={watchId} isBlocking={toggle.value} />
        <NamedCallerSection watchId={watchId} />
      </FamilyLoader>
      {isConfirming && needsConfirmation && (
        <ConfirmDialog
          icon={PhoneOff}
          title={`${formatGuardianList(guardiansWithoutNumber, userId)} won’t be able to call`}
          message="The watch knows guardians by the phone number under Account. Without one, their calls are blocked."
          confirmLabel="Turn on anyway"
          onConfirm={() => {
            setIsConfirming(false);
            toggle.changeValue(true);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
