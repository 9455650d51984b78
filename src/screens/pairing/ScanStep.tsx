import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { QrScan } from '../../hooks/pairing/useQrScan';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { radii, spacing } from '../../theme/tokens';
import { PairingHeader } from './PairingHeader';

const FRAME_CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2h12M76 2h12a10 10 0 0 1 10 10v12M98 76v12a10 10 0 0 1-10 10H76M24 98H12A10 10 0 0 1 2 88V76';

export function ScanStep({ scan }: { scan: QrScan }): ReactNode {
  const { QrScanner } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const isScreenVisible = useIsScreenVisible();
  return (
    <Screen
      header={<PairingHeader stepNumber={1} />}
      footer={
        <Button
          label="Type the IMEI instead"
          icon={Keyboard}
          variant="surface"
          onPress={scan.skipScan}
        />
      }
    >
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          Scan the watch
        </Text>
        <Text color="textSecondary">
          Switch it on and point your camera at the code on its screen.
        </Text>
      </View>
      <View style={styles.viewfinder}>
        <View style={StyleSheet.absoluteFill}>
          {scan.cameraState === 'ready' && (
            <QrScanner
              isActive={isScreenVisible}
              onScan={scan.handleScan}
              onError={scan.handleCameraError}
            />
          )}
        </View>
        <View aria-hidden style={styles.frame}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={FRAME_CORNERS_PATH}
              fill="none"
              stroke={colors.onFill}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {scan.hasForeignCode && (
          <Banner
            icon={QrCode}
            title="That isn’t a Pipit code"
            message="Scan the code on the watch’s screen."
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.xs },
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.cameraBackdrop,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  frame: {
    position: 'absolute',
    top: '16%',
    right: '16%',
    bottom: '16%',
    left: '16%',
    pointerEvents: 'none',
  },
}));
