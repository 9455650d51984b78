import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import type { ConfirmDialog } from './ConfirmDialog';
import { HeroIcon } from './HeroIcon';
import { Introduction } from './Introduction';

/** A confirmation that replaces the content of an open Sheet, so that no second native modal is needed. */
export function SheetConfirmation(
  props: ComponentProps<typeof ConfirmDialog>,
): ReactNode {
  const { icon, title, message, isPending } = props;
  const tone = props.isDestructive ? 'danger' : 'primary';
  return (
    <>
      <Introduction
        image={<HeroIcon icon={icon} tone={tone} size={76} />}
        title={title}
        message={message}
      />
      {props.children}
      <View style={styles.buttons}>
        <Button
          label={props.confirmLabel}
          variant={tone}
          isPending={isPending}
          onPress={props.onConfirm}
        />
        <Button
          label={props.cancelLabel ?? 'Cancel'}
          variant="plain"
          isDisabled={isPending}
          onPress={props.onCancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.sm, gap: spacing.xs },
});
