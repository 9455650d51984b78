import type { ReactNode } from 'react';
import { useAlertNavigation } from '../hooks/alerts/useAlertNavigation';
import { usePairingLinks } from '../hooks/pairing/usePairingLinks';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PhoneNumberScreen } from '../screens/account/PhoneNumberScreen';
import { AlertDetailScreen } from '../screens/alerts/AlertDetailScreen';
import { SosDetailScreen } from '../screens/alerts/SosDetailScreen';
import { SosTestScreen } from '../screens/alerts/SosTestScreen';
import { GeofenceEditorScreen } from '../screens/geofences/GeofenceEditorScreen';
import { GeofenceListScreen } from '../screens/geofences/GeofenceListScreen';
import { MapHomeScreen } from '../screens/map/MapHomeScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { PairWatchScreen } from '../screens/pairing/PairWatchScreen';
import { PairingProgressScreen } from '../screens/pairing/PairingProgressScreen';
import { AllowedCallersScreen } from '../screens/settings/AllowedCallersScreen';
import { FamilyActivityScreen } from '../screens/settings/FamilyActivityScreen';
import { InviteGuardianScreen } from '../screens/settings/InviteGuardianScreen';
import { SchoolModeScreen } from '../screens/settings/SchoolModeScreen';
import { WatchProfileScreen } from '../screens/settings/WatchProfileScreen';
import { WatchSettingsScreen } from '../screens/settings/WatchSettingsScreen';
import { TrackReplayScreen } from '../screens/track/TrackReplayScreen';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { renderWatchGuard } from './WatchGuard';

/** A slider's thumb starts inside the zone of the iOS back swipe. */
const SLIDER_SCREEN_OPTIONS = { gestureEnabled: false };

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={renderWatchGuard}
    >
      <Stack.Screen name="Tabs" component={HomeScreen} />
      <Stack.Screen name="PairWatch" component={PairWatchScreen} />
      <Stack.Screen name="PairingProgress" component={PairingProgressScreen} />
      <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MapHome" component={MapHomeScreen} />
      <Stack.Screen
        name="TrackReplay"
        component={TrackReplayScreen}
        options={SLIDER_SCREEN_OPTIONS}
      />
      <Stack.Screen name="GeofenceList" component={GeofenceListScreen} />
      <Stack.Screen
        name="GeofenceEditor"
        component={GeofenceEditorScreen}
        options={SLIDER_SCREEN_OPTIONS}
      />
      <Stack.Screen
        name="Messages"
        component={MessagesScreen}
        getId={({ params }) => params.watchId}
      />
      <Stack.Screen
        name="AlertDetail"
        component={AlertDetailScreen}
        getId={({ params }) => params.alertId}
      />
      <Stack.Screen
        name="SosDetail"
        component={SosDetailScreen}
        getId={({ params }) => params.watchId}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="WatchSettings" component={WatchSettingsScreen} />
      <Stack.Screen name="WatchProfile" component={WatchProfileScreen} />
      <Stack.Screen name="InviteGuardian" component={InviteGuardianScreen} />
      <Stack.Screen name="FamilyActivity" component={FamilyActivityScreen} />
      <Stack.Screen name="SchoolMode" component={SchoolModeScreen} />
      <Stack.Screen name="AllowedCallers" component={AllowedCallersScreen} />
      <Stack.Screen name="SosTest" component={SosTestScreen} />
    </Stack.Navigator>
  );
}

/** The stack's first route. It stays mounted, so it navigates for notifications, open SOS alerts and links. */
function HomeScreen(): ReactNode {
  useAlertNavigation();
  usePairingLinks();
  return <TabNavigator />;
}
