import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import {
  ConfirmationButtons,
  ConfirmationContent,
  type ConfirmationProps,
} from './Confirmation';

/** A confirmation that replaces the content of an open Sheet, so that no second native modal is needed. */
export function SheetConfirmation(props: ConfirmationProps): ReactNode {
  return (
    <>
      <ConfirmationContent {...props} />
      <View style={styles.buttons}>
        <ConfirmationButtons {...props} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm, gap: spacing.xs },
});
