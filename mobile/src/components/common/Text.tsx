import type { ColorToken } from '@doorsill/domain';
import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { FontWeight } from '../../theme/fontFamilies';

export const MAX_FONT_SCALE = 2;

// As on both platforms, large type scales less. Otherwise one word is wider than a small phone.
const VARIANTS = {
  title: { sizeClass: 'text-title', defaultWeight: 'bold', maxScale: 1.3 },
  heading: { sizeClass: 'text-heading', defaultWeight: 'semibold', maxScale: 1.5 },
  subheading: { sizeClass: 'text-subheading', defaultWeight: 'semibold', maxScale: 1.75 },
  body: { sizeClass: 'text-body', defaultWeight: 'regular', maxScale: MAX_FONT_SCALE },
  label: { sizeClass: 'text-label', defaultWeight: 'medium', maxScale: MAX_FONT_SCALE },
  caption: { sizeClass: 'text-caption', defaultWeight: 'regular', maxScale: MAX_FONT_SCALE },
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
  const { sizeClass, defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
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
