import type { Tone } from '@doorsill/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionChipProps extends Pick<PressableProps, 'aria-label' | 'onLayout'> {
  label: string;
  isSelected: boolean;
  onPress: Action;
  tone?: Tone;
  /** Segments have square corners and share the width of their row. */
  isSegment?: boolean;
  leading?: ReactNode;
}

export function OptionChip(props: OptionChipProps) {
  const { label, isSelected, tone = 'primary', isSegment, leading, ...touchableProps } = props;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 border py-1',
        isSegment ? 'grow rounded-input px-1' : 'rounded-full px-4',
        isSelected ? [`border-${tone}`, `bg-${tone}-soft`] : 'border-border bg-surface'
      )}
      {...touchableProps}>
      {leading}
      <Text variant="label" color={isSelected ? tone : 'foreground'}>
        {label}
      </Text>
    </Touchable>
  );
}
