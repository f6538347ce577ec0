import {
  formatCount,
  generateSpaceLabels,
  LIMITS,
  SPACE_KIND_LABELS,
  SPACE_KINDS,
  type SpaceKind,
  spaceLabelSchema,
} from '@doorsill/domain';
import { useState } from 'react';
import { View } from 'react-native';

import type { CloseSheet } from '../../contexts/SheetProvider';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { RadioGroup } from '../forms/RadioGroup';
import { TextField } from '../forms/TextField';
import { Sheet } from '../sheets/Sheet';

export interface NewSpaces {
  kind: SpaceKind;
  labels: string[];
}

interface AddSpacesSheetProps {
  existingLabels: string[];
  onClose: CloseSheet<NewSpaces>;
}

export function AddSpacesSheet({ existingLabels, onClose }: AddSpacesSheetProps) {
  const [kind, setKind] = useState<SpaceKind>('bedroom');
  const [customLabel, setCustomLabel] = useState('');
  const [count, setCount] = useState(1);

  const baseLabel = customLabel.trim() || SPACE_KIND_LABELS[kind];
  const error = spaceLabelSchema.safeParse(baseLabel).error?.issues[0]?.message;
  const labels = generateSpaceLabels(existingLabels, baseLabel, count);
  const maxCount = LIMITS.spaceCount - existingLabels.length;

  const footer = (
    <Button
      label={`Add ${formatCount(count, 'space')}`}
      disabled={!!error}
      onPress={() => onClose({ kind, labels })}
    />
  );
  return (
    <Sheet title="Add spaces" onClose={onClose} footer={footer}>
      <RadioGroup
        label="Kind of space"
        options={SPACE_KINDS}
        value={kind}
        getLabel={(option) => SPACE_KIND_LABELS[option]}
        onChange={setKind}
      />
      <TextField
        label="Label (optional)"
        placeholder={kind === 'other' ? 'Hallway, garden, balcony…' : SPACE_KIND_LABELS[kind]}
        value={customLabel}
        onChangeText={setCustomLabel}
        error={error}
      />
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <Text weight="semibold">How many?</Text>
          <Text variant="caption" color="muted">
            Adds {labels[0]}
            {count > 1 && ` to ${labels.at(-1)}`}
          </Text>
        </View>
        <IconButton
          icon="remove"
          label="One fewer"
          background="primary-soft"
          disabled={count === 1}
          onPress={() => setCount(count - 1)}
        />
        <Text variant="heading" accessibilityLiveRegion="polite" className="min-w-11 text-center">
          ×{count}
        </Text>
        <IconButton
          icon="add"
          label="One more"
          background="primary-soft"
          disabled={count >= maxCount}
          onPress={() => setCount(count + 1)}
        />
      </View>
    </Sheet>
  );
}
