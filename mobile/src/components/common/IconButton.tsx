import type { ColorToken } from '@doorsill/domain';
import { clsx } from 'clsx';

import type { Action } from '../../hooks/useAction';
import { Icon, type IconName, Spinner } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: Action;
  color?: ColorToken;
  background?: ColorToken;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, color = 'primary', background, size, className, ...touchableProps } = props;
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        background && `bg-${background}`,
        className
      )}
      {...touchableProps}>
      {(showsSpinner) =>
        showsSpinner ? <Spinner color={color} /> : <Icon name={icon} size={size} color={color} />
      }
    </Touchable>
  );
}
