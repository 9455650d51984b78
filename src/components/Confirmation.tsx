import PencilOff from 'lucide-react-native/icons/pencil-off';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { HeroIcon } from './HeroIcon';
import type { IconGlyph } from './Icon';
import { Introduction } from './Introduction';

/** The props of ConfirmDialog and SheetConfirmation. */
export interface ConfirmationProps {
  icon: IconGlyph;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
}

export const DISCARD_CONFIRMATION = {
  icon: PencilOff,
  title: 'Discard your changes?',
  message: 'What you’ve entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
} satisfies Partial<ConfirmationProps>;

export function ConfirmationContent({
  icon,
  title,
  message,
  isDestructive,
  children,
}: ConfirmationProps): ReactNode {
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <>
      <Introduction
        image={<HeroIcon icon={icon} tone={tone} size={76} />}
        title={title}
        message={message}
      />
      {children}
    </>
  );
}

export function ConfirmationButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isPending,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  return (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="plain"
        isDisabled={isPending}
        onPress={onCancel}
      />
    </>
  );
}
