import {
  CONDITION_LABELS,
  CONDITION_TONES,
  CONDITIONS,
  type Inspection,
  type InspectionItem,
} from '@doorsill/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { useSession } from '../../contexts/runtimeContexts';
import { CARD_CLASSES } from '../common/Card';
import { Text } from '../common/Text';
import { RadioGroup } from '../forms/RadioGroup';
import { useScrollIntoViewRef } from '../layout/ScrollArea';
import { CommentField } from './CommentField';
import { MoveInComparison } from './MoveInComparison';
import { PhotoButtons } from './PhotoButtons';
import { PhotoGrid } from './PhotoGrid';

interface SpaceCardProps {
  inspection: Inspection;
  item: InspectionItem;
  onUnsavedChange: (isUnsaved: boolean) => void;
}

export function SpaceCard({ inspection, item, onUnsavedChange }: SpaceCardProps) {
  const { inspections } = useSession();
  const cardRef = useScrollIntoViewRef(item.id);
  const itemReference = { inspectionId: inspection.id, itemId: item.id };
  return (
    <View ref={cardRef} className={clsx(CARD_CLASSES, 'gap-3 p-4')}>
      <Text variant="heading" role="heading">
        {item.spaceLabel}
      </Text>
      <RadioGroup
        label="Condition"
        options={CONDITIONS}
        value={item.condition}
        getLabel={(condition) => CONDITION_LABELS[condition]}
        getTone={(condition) => CONDITION_TONES[condition]}
        onChange={(condition) => inspections.updateItem(itemReference, () => ({ condition }))}
        isSegmented
      />
      {inspection.type === 'moveOut' ? (
        <MoveInComparison moveOut={inspection} item={item} />
      ) : (
        <PhotoGrid inspectionId={inspection.id} item={item} columnCount={4} />
      )}
      <PhotoButtons itemReference={itemReference} photoCount={item.photos.length} />
      <CommentField
        itemReference={itemReference}
        savedComment={item.comment}
        onUnsavedChange={onUnsavedChange}
      />
    </View>
  );
}
