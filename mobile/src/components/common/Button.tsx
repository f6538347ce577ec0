import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { Icon, type IconName, Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'on-primary' },
  secondary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, className, ...touchableProps } = props;
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'max-w-full items-center justify-center rounded-full py-2',
        isCompact ? 'min-h-11 px-3 min-[380px]:px-4' : 'min-h-[52px] px-4 min-[380px]:px-5',
        backgroundClass,
        className
      )}
      {...touchableProps}>
      {(showsSpinner) => (
        <>
          {/* The hidden label keeps the width constant while the spinner shows. */}
          <View
            className={clsx(
              'max-w-full flex-row items-center gap-1.5',
              showsSpinner && 'opacity-0'
            )}>
            {icon && <Icon name={icon} color={color} />}
            <Text
              variant={isCompact ? 'body' : 'subheading'}
              weight="semibold"
              color={color}
              numberOfLines={2}
              className="shrink text-center">
              {label}
            </Text>
          </View>
          {showsSpinner && (
            <View className="absolute">
              <Spinner color={color} />
            </View>
          )}
        </>
      )}
    </Touchable>
  );
}

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
