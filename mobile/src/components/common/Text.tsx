import type { ColorToken } from '@doorsill/domain';
import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { FontWeight } from '../../theme/fontFamilies';

export const MAX_FONT_SCALE = 2;

const VARIANTS = {
  title: { sizeClass: 'text-title', defaultWeight: 'bold' },
  heading: { sizeClass: 'text-heading', defaultWeight: 'semibold' },
  subheading: { sizeClass: 'text-subheading', defaultWeight: 'semibold' },
  body: { sizeClass: 'text-body', defaultWeight: 'regular' },
  label: { sizeClass: 'text-label', defaultWeight: 'medium' },
  caption: { sizeClass: 'text-caption', defaultWeight: 'regular' },
} as const;

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  weight,
  color = 'foreground',
  className,
  ...props
}: TextProps) {
  const { sizeClass, defaultWeight } = VARIANTS[variant];
  return (
    <NativeText
      // At twice its size, a one-word title is wider than a small phone.
      maxFontSizeMultiplier={variant === 'title' ? 1.5 : MAX_FONT_SCALE}
      className={clsx(
        sizeClass,
        WEIGHT_CLASSES[weight ?? defaultWeight],
        `text-${color}`,
        className
      )}
      {...props}
    />
  );
}
