import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextField } from '../../components/fields/TextField';
import { HeaderRow } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Place } from '../../platform/adapters';
import { getRaisedStyle } from '../../theme/raisedStyle';
import { radii, spacing } from '../../theme/tokens';
import { PlaceResults } from './PlaceResults';

const LABEL = 'Search a place';
const MAX_QUERY_LENGTH = 100;

/** The button above the map, and the search that it opens. */
export function PlaceSearchBar({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={LABEL}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon glyph={Search} color="textSecondary" />
        <Text color="textSecondary" style={styles.fill}>
          {LABEL}
        </Text>
      </Touchable>
      {isOpen && (
        <PlaceSearchOverlay
          onClose={() => setIsOpen(false)}
          onSelect={place => {
            setIsOpen(false);
            onSelect(place);
          }}
        />
      )}
    </>
  );
}

interface PlaceSearchOverlayProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

function PlaceSearchOverlay({
  onSelect,
  onClose,
}: PlaceSearchOverlayProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        <HeaderRow>
          <IconButton
            icon={ChevronLeft}
            label="Close search"
            onPress={onClose}
          />
          <View style={styles.fill}>
            <TextField
              label={LABEL}
              isLabelHidden
              placeholder={LABEL}
              icon={Search}
              autoFocus
              autoComplete="off"
              clearButtonMode="while-editing"
              enterKeyHint="search"
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </HeaderRow>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.results}
        >
          <PlaceResults query={query.trim()} onSelect={onSelect} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(theme => ({
  fill: { flex: 1 },
  button: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    ...getRaisedStyle(theme),
  },
  overlay: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  results: {
    flexGrow: 0,
    marginHorizontal: spacing.screen,
    borderRadius: radii.card,
  },
}));
