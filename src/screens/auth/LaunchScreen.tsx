import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LOGO_SVG } from '../../assets/brand';
import { Gradient } from '../../components/Gradient';

/** Continues the native launch screen until the session is known. */
export function LaunchScreen(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Pipit is starting"
      style={styles.screen}
    >
      <Gradient name="backdrop" />
      <View>
        <SvgXml xml={LOGO_SVG} width={96} height={110} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
