import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import type { RootStackParamList } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
