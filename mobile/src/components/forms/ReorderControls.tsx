import { View } from 'react-native';

import type { Action } from '../../hooks/useAction';
import { IconButton } from '../common/IconButton';

interface ReorderControlsProps {
  /** Names the element for screen readers. */
  name: string;
  index: number;
  count: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: Action;
}

export function ReorderControls({ name, index, count, onMove, onDelete }: ReorderControlsProps) {
  return (
    <View className="-mr-3 flex-row">
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        color="muted"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        color="muted"
        disabled={index === count - 1}
        onPress={() => onMove(index, index + 1)}
      />
      <IconButton icon="trash-outline" label={`Delete ${name}`} color="muted" onPress={onDelete} />
    </View>
  );
}
