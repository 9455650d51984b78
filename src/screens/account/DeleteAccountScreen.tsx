import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Header } from '../../components/Header';
import { HeroIcon } from '../../components/HeroIcon';
import { Introduction } from '../../components/Introduction';
import { Screen } from '../../components/Screen';
import { formatList } from '../../format/text';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useIsWatchListLoaded, useWatchIds } from '../../hooks/useWatch';
import { AffectedWatchCard } from './AffectedWatchCard';

function formatConsequence(unpairedNicknames: string[]): string {
  if (unpairedNicknames.length === 0) {
    return 'This can’t be undone.';
  }
  const owners = formatList(unpairedNicknames.map(nickname => `${nickname}’s`));
  const noun = unpairedNicknames.length === 1 ? 'watch' : 'watches';
  return `${owners} ${noun} will be unpaired for every guardian, and the history deleted. This can’t be undone.`;
}

export function DeleteAccountScreen(): ReactNode {
  const watchIds = useWatchIds();
  const isWatchListLoaded = useIsWatchListLoaded();
  const { unpairedNicknames, deletion } = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          isDisabled={!isWatchListLoaded}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Introduction
        image={<HeroIcon icon={Trash} tone="danger" />}
        title="Before you go"
        message="Your name, email address and phone number will be deleted from Pipit for good."
      />
      {watchIds.map(watchId => (
        <AffectedWatchCard key={watchId} watchId={watchId} />
      ))}
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title="Delete your account?"
          message={formatConsequence(unpairedNicknames)}
          confirmLabel="Delete for good"
          isDestructive
          isPending={deletion.isPending}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
