import {
  formatCount,
  formatShortDate,
  INSPECTION_TYPE_LABELS,
  INSPECTION_TYPES,
  type InspectionType,
  type Lease,
  listPhotoIds,
} from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useLeaseInspections } from '../../hooks/useLeaseInspections';
import { useOpenInspection } from '../../hooks/useOpenInspection';
import { findInspection, type RecordView } from '../../stores/recordViews';
import { RowCard } from '../common/Card';
import { ActionRow } from '../common/Row';
import { Text } from '../common/Text';
import { formatProgress } from '../inspections/inspectionLabels';
import { SYNC_MARKS } from '../sync/SyncMark';

const ICONS = { moveIn: 'log-in-outline', moveOut: 'log-out-outline' } as const;

function renderActionLabel(label: string) {
  return (
    <Text weight="semibold" color="primary">
      {label}
    </Text>
  );
}

function StartedInspectionRow({ inspection }: { inspection: RecordView<'inspections'> }) {
  const { id: inspectionId, type, date, syncState } = inspection;
  const navigation = useNavigation();
  const isCompleted = inspection.status === 'completed';
  const summary = isCompleted
    ? `Completed · ${formatShortDate(date)} · ${formatCount(listPhotoIds(inspection).length, 'photo')}`
    : formatProgress(inspection);
  return (
    <ActionRow
      icon={isCompleted ? 'checkmark' : ICONS[type]}
      tone={isCompleted ? 'success' : 'primary'}
      title={INSPECTION_TYPE_LABELS[type]}
      subtitle={syncState === 'synced' ? summary : `${summary}\n${SYNC_MARKS[syncState].label}`}
      trailing={isCompleted ? undefined : renderActionLabel('Continue')}
      onPress={() => navigation.navigate('Inspection', { inspectionId })}
    />
  );
}

export function InspectionsCard({ lease }: { lease: Lease }) {
  const inspections = useLeaseInspections(lease.id);
  const openInspection = useOpenInspection(lease);
  const hasCompletedMoveIn = findInspection(inspections, 'moveIn')?.status === 'completed';

  function renderRows(type: InspectionType) {
    const startedInspections = inspections.filter((inspection) => inspection.type === type);
    if (startedInspections.length > 0) {
      return startedInspections.map((inspection) => (
        <StartedInspectionRow key={inspection.id} inspection={inspection} />
      ));
    }
    const canStart = type === 'moveIn' || hasCompletedMoveIn;
    return (
      <ActionRow
        key={type}
        icon={ICONS[type]}
        tone={canStart ? 'primary' : 'neutral'}
        title={INSPECTION_TYPE_LABELS[type]}
        subtitle={canStart ? 'Not started' : 'After the move-in is complete'}
        trailing={canStart ? renderActionLabel('Start') : undefined}
        onPress={() => openInspection(type)}
      />
    );
  }

  return <RowCard>{INSPECTION_TYPES.flatMap(renderRows)}</RowCard>;
}
