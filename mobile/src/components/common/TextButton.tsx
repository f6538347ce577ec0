import type { Action } from '../../hooks/useAction';
import { Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress }: { label: string; onPress: Action }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center">
      {(showsSpinner) =>
        showsSpinner ? (
          <Spinner />
        ) : (
          <Text weight="semibold" color="primary">
            {label}
          </Text>
        )
      }
    </Touchable>
  );
}
