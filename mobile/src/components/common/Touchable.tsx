import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useIsBehindSheet } from '../../contexts/SheetProvider';
import { type Action, useAction } from '../../hooks/useAction';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children'> {
  onPress: Action;
  /** Marks the control as busy with work that it did not start itself. */
  isBusy?: boolean;
  children: ReactNode | ((showsSpinner: boolean) => ReactNode);
}

/** The base of every control. It dims when pressed and ignores taps while it is busy. */
export function Touchable({
  onPress,
  isBusy = false,
  children,
  className,
  ...props
}: TouchableProps) {
  const { runAction, isRunning } = useAction(onPress);
  // Behind a sheet, the action is waiting for the user rather than working.
  const showsSpinner = !useIsBehindSheet() && (isBusy || isRunning);
  return (
    <Pressable
      role="button"
      aria-busy={showsSpinner}
      onPress={() => !isBusy && runAction()}
      className={clsx('active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}>
      {typeof children === 'function' ? children(showsSpinner) : children}
    </Pressable>
  );
}
