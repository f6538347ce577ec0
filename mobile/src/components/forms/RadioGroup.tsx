import type { Tone } from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { OptionChip } from '../common/OptionChip';

interface RadioGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  getLabel: (value: Value) => string;
  getTone?: (value: Value) => Tone;
  isSegmented?: boolean;
}

export function RadioGroup<Value extends string | number>(props: RadioGroupProps<Value>) {
  const { label, options, value, onChange, getLabel, getTone, isSegmented } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row flex-wrap', isSegmented ? 'gap-1.5' : 'gap-2')}>
      {options.map((option) => (
        <OptionChip
          key={option}
          label={getLabel(option)}
          tone={getTone?.(option)}
          isSelected={option === value}
          isSegment={isSegmented}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
