import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { LargeHeader } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NotificationSection } from './NotificationSection';
import { ProfileCard } from './ProfileCard';
import { SignOutDialog } from './SignOutDialog';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Screen header={<LargeHeader title="Account" />}>
      <ConnectionBanner />
      <ProfileCard />
      <NotificationSection />
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title="Sign out"
          accessory={null}
          onPress={() => setIsSignOutOpen(true)}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          accessory={null}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      {isSignOutOpen && (
        <SignOutDialog onCancel={() => setIsSignOutOpen(false)} />
      )}
    </Screen>
  );
}
