import { type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useMapPadding } from '../../hooks/map/useMapPadding';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { radii, spacing } from '../../theme/tokens';
import { DividedScrollView } from '../DividedScrollView';
import { MapView, type AccessibleMapProps } from './MapView';
import { StatusBarFade } from './StatusBarFade';

interface MapScreenProps extends Omit<
  AccessibleMapProps,
  'isInteractive' | 'padding'
> {
  /** A HeaderRow that floats above the map. */
  header: ReactNode;
  /** Floats above the top right corner of the panel. */
  floatingAction?: ReactNode;
  /** A MapPanel. */
  panel: ReactNode;
}

/** A full-screen map with a panel under it. Children are the map's overlays. */
export function MapScreen({
  header,
  floatingAction,
  panel,
  ...mapProps
}: MapScreenProps): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const padding = useMapPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.mapArea, { paddingTop: topInset }]}>
        <MapView isInteractive padding={padding} {...mapProps} />
        <StatusBarFade height={topInset + spacing.xl} />
        {header}
        <View style={styles.floatingAction}>{floatingAction}</View>
      </View>
      {panel}
    </KeyboardAvoidingView>
  );
}

interface MapPanelProps {
  maxHeight?: DimensionValue;
  /** Stays visible while children scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

export function MapPanel({
  maxHeight = '58%',
  footer,
  children,
}: MapPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.panel, { maxHeight }]}>
      <DividedScrollView
        bounces={false}
        hasFooter={Boolean(footer)}
        contentContainerStyle={[
          styles.panelContent,
          !footer && { paddingBottom },
        ]}
      >
        {children}
      </DividedScrollView>
      {footer ? (
        <View style={[styles.panelFooter, { paddingBottom }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  // The map extends under the panel's rounded corners.
  mapArea: { flex: 1, marginBottom: -radii.sheet },
  floatingAction: {
    position: 'absolute',
    right: spacing.screen,
    bottom: radii.sheet + spacing.lg,
  },
  panel: {
    // Keeps the footer on screen when large text enlarges the views above.
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
  },
  panelContent: {
    padding: spacing.screen,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  panelFooter: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
}));
