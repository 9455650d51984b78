import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useUnreadAlertCount } from '../hooks/alerts/useUnreadAlertCount';
import { spacing } from '../theme/tokens';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconGlyph> = {
  Watches: Watch,
  Alerts: Bell,
  Account: CircleUserRound,
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const unreadAlertCount = useUnreadAlertCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const unreadCount = name === 'Alerts' ? unreadAlertCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              unreadCount > 0 ? `${name}, ${unreadCount} unread` : name
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <View>
              <Icon glyph={TAB_ICONS[name]} size={24} color={color} />
              <CountBadge count={unreadCount} />
            </View>
            <Text variant="caption" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    paddingTop: 11,
    paddingBottom: spacing.xs,
    alignItems: 'center',
    gap: 2,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
