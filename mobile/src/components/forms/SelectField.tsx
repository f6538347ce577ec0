import { clsx } from 'clsx';
import { type Ref, useImperativeHandle, useRef } from 'react';
import type { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useScrollToView } from '../layout/ScrollArea';
import { Field, type FieldProps, getControlClasses } from './Field';

interface SelectFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: Action;
  disabled?: boolean;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** react-hook-form calls `focus` on the first invalid field; this field scrolls into view. */
  ref?: Ref<{ focus: () => void }>;
}

/** A field whose value is chosen in a sheet. */
export function SelectField(props: SelectFieldProps) {
  const {
    value,
    placeholder,
    icon = 'chevron-down',
    onPress,
    disabled,
    ref,
    ...fieldProps
  } = props;
  const isInvalid = props.isInvalid ?? !!props.error;
  const viewRef = useRef<View>(null);
  const scrollToView = useScrollToView();

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView(viewRef.current);
    },
  }));

  return (
    <Field ref={viewRef} {...fieldProps}>
      <Touchable
        aria-label={`${props.label}: ${value ?? placeholder}`}
        onPress={onPress}
        disabled={disabled}
        className={clsx(getControlClasses(isInvalid), 'min-h-12 flex-row items-center gap-1')}>
        <Text color={value ? 'foreground' : 'muted'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  );
}
