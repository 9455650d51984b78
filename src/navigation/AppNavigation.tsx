import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useSessionStage } from '../hooks/useSession';
import { FirstNameScreen } from '../screens/auth/FirstNameScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

const STAGE_COMPONENTS = {
  starting: LaunchScreen,
  signedOut: AuthNavigator,
  loadingProfile: ProfileLoadingScreen,
  needsName: FirstNameScreen,
  ready: MainNavigator,
};

export function AppNavigation(): ReactNode {
  const { colorScheme, gradients } = useTheme();
  const stage = useSessionStage();
  const StageComponent = STAGE_COMPONENTS[stage];
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: gradients.backdrop[0] },
    }),
    [colorScheme, gradients],
  );
  return (
    <NavigationContainer key={stage} theme={navigationTheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <StageComponent />
    </NavigationContainer>
  );
}
