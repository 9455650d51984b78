import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/fields/TextField';
import { HeroIcon } from '../../components/HeroIcon';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getPhoneTimeZone } from '../../format/locale';
import { getTimeZoneNames } from '../../format/timeZone';
import {
  filterTimeZoneOptions,
  listTimeZoneOptions,
  type TimeZoneOption,
} from '../../format/timeZoneSearch';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { radii, spacing } from '../../theme/tokens';

interface TimeZonePickerProps {
  value: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

/** Fills the screen, unlike a Sheet, so that the search field stays in place while the results change. */
export function TimeZonePicker({
  value,
  onSelect,
  onClose,
}: TimeZonePickerProps): ReactNode {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  const [options] = useState(() =>
    listTimeZoneOptions([value, getPhoneTimeZone()]),
  );
  const [query, setQuery] = useState('');
  const [selectedTimeZone] = getTimeZoneNames(value);
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.panel, { marginTop }]}>
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.fill}>
              Time zone
            </Text>
            <IconButton
              icon={X}
              label="Close"
              variant="plain"
              onPress={onClose}
            />
          </View>
          <TextField
            label="Search time zones"
            isLabelHidden
            icon={Search}
            placeholder="Country or large city"
            autoComplete="off"
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlatList
          data={filterTimeZoneOptions(options, query)}
          keyExtractor={option => option.timeZone}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          initialNumToRender={14}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          renderItem={({ item }) => (
            <TimeZoneRow
              option={item}
              isSelected={item.timeZone === selectedTimeZone}
              onPress={() => onSelect(item.timeZone)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              image={<HeroIcon icon={Globe} tone="info" />}
              title="No time zone found"
              message="Each zone is named after one large city. Try your country’s name."
            />
          }
        />
      </View>
    </Overlay>
  );
}

interface TimeZoneRowProps {
  option: TimeZoneOption;
  isSelected: boolean;
  onPress: () => void;
}

function TimeZoneRow({
  option: { city, region },
  isSelected,
  onPress,
}: TimeZoneRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${city}, ${region}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.fill}>
        <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {city}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {region}
        </Text>
      </View>
      {isSelected && <Icon glyph={Check} color="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flex: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    gap: spacing.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.screen },
  row: {
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
