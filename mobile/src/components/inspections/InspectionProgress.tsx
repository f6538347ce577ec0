import { formatShortDate, type Inspection } from '@doorsill/domain';
import { View } from 'react-native';

import { useSession } from '../../contexts/runtimeContexts';
import { useDialogs } from '../../hooks/useDialogs';
import { usePropertyName } from '../../hooks/usePropertyName';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { countRatedItems, formatProgress } from './inspectionLabels';

/** Shows the property, the date, which can be changed, and how many spaces are rated. */
export function InspectionProgress({ inspection }: { inspection: Inspection }) {
  const { records } = useSession();
  const { askDate } = useDialogs();
  const propertyName = usePropertyName(inspection.leaseId);
  const dateText = formatShortDate(inspection.date);

  async function changeDate(): Promise<void> {
    const date = await askDate('Inspection date', inspection.date);
    if (date) await records.updateRecord('inspections', inspection.id, () => ({ date }));
  }

  return (
    <View className="-mt-2 px-5">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Touchable
          aria-label={`Inspection date: ${dateText}`}
          className="min-h-11 min-w-[60%] flex-1 flex-row items-center gap-1"
          onPress={changeDate}>
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            {propertyName} ·
          </Text>
          <Text variant="caption" weight="semibold" color="primary" className="shrink-0">
            {dateText}
          </Text>
        </Touchable>
        <Text variant="caption" weight="semibold">
          {formatProgress(inspection)}
        </Text>
      </View>
      <ProgressBar
        label="Rated spaces"
        value={countRatedItems(inspection)}
        max={inspection.items.length}
      />
    </View>
  );
}
