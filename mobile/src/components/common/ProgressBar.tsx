import { View } from 'react-native';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full bg-primary"
        style={{ width: `${(100 * value) / max}%` }}
      />
    </View>
  );
}
