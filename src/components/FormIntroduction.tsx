import type { ReactNode } from 'react';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { HeroIcon } from './HeroIcon';
import type { IconGlyph } from './Icon';
import { Introduction } from './Introduction';

interface FormIntroductionProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** An Introduction above a form. It hides its icon while the keyboard needs the space. */
export function FormIntroduction({
  icon,
  ...text
}: FormIntroductionProps): ReactNode {
  return (
    <Introduction
      image={!useIsKeyboardVisible() && <HeroIcon icon={icon} />}
      {...text}
    />
  );
}
