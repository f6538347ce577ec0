import { INSPECTION_TYPE_LABELS } from '@doorsill/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { useCompleteInspection } from '../../hooks/useCompleteInspection';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RecordView } from '../../stores/recordViews';
import { Button } from '../common/Button';
import { Screen } from '../layout/Screen';
import { RejectionBanner } from '../sync/RejectionBanner';
import { InspectionMenu } from './InspectionMenu';
import { InspectionProgress } from './InspectionProgress';
import { SpaceCard } from './SpaceCard';
import { SpaceTabs } from './SpaceTabs';

/** Shows one space at a time, starting with the first one that has no rating. */
export function InspectionEditor({ inspection }: { inspection: RecordView<'inspections'> }) {
  const { items } = inspection;
  const [requestedIndex, setRequestedIndex] = useState(() =>
    items.findIndex(({ condition }) => !condition)
  );
  const [hasUnsavedComment, setHasUnsavedComment] = useState(false);
  const { runAfterDiscard } = useDiscardGuard(hasUnsavedComment);
  const completeInspection = useCompleteInspection(inspection, setRequestedIndex);
  const requestCompletion = () => runAfterDiscard(completeInspection);
  const requestItem = (index: number) => runAfterDiscard(() => setRequestedIndex(index));

  // The last item is open when all are rated, or when the requested one was removed.
  const openIndex = items[requestedIndex] ? requestedIndex : items.length - 1;
  const [openItem, nextItem] = items.slice(openIndex);
  if (!openItem) throw new Error(`Inspection ${inspection.id} has no items`);

  const menu = (
    <InspectionMenu
      inspection={inspection}
      openItem={openItem}
      onOpenIndex={requestItem}
      onComplete={requestCompletion}
    />
  );
  const toolbar = (
    <>
      {inspection.syncState === 'rejected' && (
        <View className="px-5 pb-2">
          <RejectionBanner />
        </View>
      )}
      <InspectionProgress inspection={inspection} />
      <SpaceTabs items={items} openItemId={openItem.id} onOpenIndex={requestItem} />
    </>
  );
  const footer = (
    <View className="flex-row gap-2">
      {openIndex > 0 && (
        <Button label="Previous" variant="secondary" onPress={() => requestItem(openIndex - 1)} />
      )}
      <Button
        label={nextItem ? `Next: ${nextItem.spaceLabel}` : 'Complete'}
        className="flex-1"
        onPress={nextItem ? () => requestItem(openIndex + 1) : requestCompletion}
      />
    </View>
  );

  return (
    <Screen
      title={INSPECTION_TYPE_LABELS[inspection.type]}
      trailing={menu}
      toolbar={toolbar}
      footer={footer}>
      <SpaceCard
        key={openItem.id}
        inspection={inspection}
        item={openItem}
        onUnsavedChange={setHasUnsavedComment}
      />
    </Screen>
  );
}
