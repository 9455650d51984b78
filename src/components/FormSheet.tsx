import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { DISCARD_CONFIRMATION } from './Confirmation';
import { FieldError } from './fields/Field';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { SheetConfirmation } from './SheetConfirmation';
import { Text } from './Text';

interface FormSheetProps {
  title: string;
  form: { hasChanges: boolean; isPending: boolean; errorMessage?: string };
  /** Adds a Remove button, which asks for confirmation with this title and message. */
  removal?: { title: string; message: string; onConfirm: () => void };
  onSave: () => void;
  onClose: () => void;
  /** The fields. They unmount during a confirmation, so the caller holds their state. */
  children: ReactNode;
}

/** A short form in a Sheet. Unless Cancel was pressed, it asks before it discards changes. */
export function FormSheet({
  title,
  form,
  removal,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [step, setStep] = useState<'form' | 'discard' | 'remove'>('form');
  const { hasChanges, isPending, errorMessage } = form;
  const error = errorMessage !== undefined && (
    <FieldError message={errorMessage} />
  );

  return (
    <Sheet
      canSwipeToClose={!hasChanges}
      isPending={isPending}
      onClose={hasChanges ? () => setStep('discard') : onClose}
    >
      {step === 'form' && (
        <>
          <View style={styles.row}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            {removal && (
              <IconButton
                icon={Trash}
                label="Remove"
                variant="dangerTinted"
                isDisabled={isPending}
                onPress={() => setStep('remove')}
              />
            )}
          </View>
          {children}
          {error}
          <View style={[styles.row, styles.buttons]}>
            <Button
              label="Cancel"
              variant="tinted"
              isDisabled={isPending}
              onPress={onClose}
              style={styles.fill}
            />
            <Button
              label="Save"
              isPending={isPending}
              onPress={onSave}
              style={styles.fill}
            />
          </View>
        </>
      )}
      {step === 'discard' && (
        <SheetConfirmation
          {...DISCARD_CONFIRMATION}
          onConfirm={onClose}
          onCancel={() => setStep('form')}
        />
      )}
      {step === 'remove' && removal && (
        <SheetConfirmation
          {...removal}
          icon={Trash}
          confirmLabel="Remove"
          isDestructive
          isPending={isPending}
          onCancel={() => setStep('form')}
        >
          {error}
        </SheetConfirmation>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  buttons: { marginTop: spacing.sm },
  fill: { flex: 1 },
});
