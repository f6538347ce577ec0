import { clsx } from 'clsx';
import type { PropsWithChildren, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export interface FieldProps {
  label: string;
  error?: string;
  className?: string;
}

export function FieldError({ error }: { error?: string }) {
  if (!error) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** A label above a control and an error below it. */
export function Field(props: PropsWithChildren<FieldProps & { ref?: Ref<View> }>) {
  const { label, error, className, children, ref } = props;
  return (
    <View ref={ref} collapsable={false} className={clsx('gap-1', className)}>
      {/* The control has its own accessibility label. */}
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}

/** The padding shrinks by as much as the border grows, so the content does not move. */
export function getControlClasses(hasError: boolean, isFocused = false): string {
  return clsx(
    'rounded-input bg-surface',
    hasError || isFocused
      ? ['border-2 px-[13px] py-[10px]', hasError ? 'border-danger' : 'border-primary']
      : 'border border-input-border px-[14px] py-[11px]'
  );
}
