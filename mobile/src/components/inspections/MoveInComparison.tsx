import {
  compareInspections,
  type Condition,
  CONDITION_LABELS,
  CONDITION_TONES,
  type Inspection,
  type InspectionItem,
} from '@doorsill/domain';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';

import { useLeaseInspections } from '../../hooks/useLeaseInspections';
import { findInspection } from '../../stores/recordViews';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { PhotoGrid } from './PhotoGrid';

interface ColumnProps {
  title: string;
  condition: Condition | null;
  note: string;
}

function Column({ title, condition, note, children }: PropsWithChildren<ColumnProps>) {
  return (
    <View className="flex-1 gap-2">
      <View className="min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-1">
        <Text variant="caption" color="muted">
          {title}
        </Text>
        {condition && (
          <StatusChip label={CONDITION_LABELS[condition]} tone={CONDITION_TONES[condition]} />
        )}
      </View>
      {children}
      {note !== '' && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Shows `item` of `moveOut` beside the same space at move-in. */
export function MoveInComparison({ moveOut, item }: { moveOut: Inspection; item: InspectionItem }) {
  const moveIn = findInspection(useLeaseInspections(moveOut.leaseId), 'moveIn');
  const { pairs } = useMemo(
    () => compareInspections(moveIn?.items ?? [], moveOut.items),
    [moveIn, moveOut]
  );
  const moveInItem = pairs.find((pair) => pair.moveOut.id === item.id)?.moveIn;
  return (
    <View className="flex-row gap-3">
      <Column
        title="Move-in"
        condition={moveInItem?.condition ?? null}
        note={moveInItem?.comment ?? 'Not inspected at move-in'}>
        {moveIn && moveInItem && (
          <PhotoGrid inspectionId={moveIn.id} item={moveInItem} columnCount={2} />
        )}
      </Column>
      <View className="w-px bg-border" />
      <Column
        title="Now"
        condition={item.condition}
        note={item.photos.length === 0 ? 'No photos yet' : ''}>
        <PhotoGrid inspectionId={moveOut.id} item={item} columnCount={2} />
      </Column>
    </View>
  );
}
