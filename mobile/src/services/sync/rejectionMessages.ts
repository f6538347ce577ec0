import {
  type ErrorCode,
  formatCount,
  formatList,
  getLeaseProperty,
  INSPECTION_TYPE_LABELS,
  type InspectionFields,
  listPhotoIds,
  listTenantNames,
} from '@doorsill/domain';

import { hasType, type RecordState, type UnsyncedEntry } from '../../stores/recordState';
import { findView } from '../../stores/recordViews';
import { RECORD_LABELS } from '../recordLabels';
import { getKeepMethod, listDiscardedEntries } from './rejections';

export interface RejectionChoice {
  label: string;
  consequence: string;
}

interface RejectionMessages {
  title: string;
  subtitle: string;
  reason: string;
  keep: RejectionChoice | null;
  discard: RejectionChoice;
}

const REASONS: Partial<Record<ErrorCode, string>> = {
  version_conflict: 'It was also changed on another phone.',
  record_deleted: 'It was deleted on another phone.',
  reference_not_found: 'The property, template or lease that it uses was deleted on another phone.',
  inspection_exists: 'Another phone already made this inspection, and a lease has only one.',
  move_in_incomplete: "The lease's move-in inspection isn't completed.",
  field_locked: 'It changes something that is now locked.',
  payload_too_large: "It's too large to sync. Shorten its text.",
};

function getReason(entry: UnsyncedEntry): string {
  const { rejection } = entry.local;
  if (hasType(entry, 'inspections') && entry.server?.status === 'completed') {
    return 'It was completed on another phone, so it is locked.';
  }
  if (
    hasType(entry, 'leases') &&
    entry.server?.finalisedAt &&
    getKeepMethod(entry) === 'saveAsNew'
  ) {
    return 'It was finalised before your changes arrived, so it is locked.';
  }
  return (
    (rejection && REASONS[rejection]) ?? "Doorsill didn't accept it. Open it and check its details."
  );
}

function getLeaseTitle(state: RecordState, leaseId: string): string {
  const lease = findView(state, 'leases', leaseId);
  if (!lease) return 'Deleted lease';
  const { name } = getLeaseProperty(lease, findView(state, 'properties', lease.propertyId));
  return `${name} · ${formatList(listTenantNames(lease))}`;
}

function getHeading(state: RecordState, { type, id, local: { fields } }: UnsyncedEntry) {
  if ('leaseId' in fields) {
    return {
      title: getLeaseTitle(state, fields.leaseId),
      subtitle: `${INSPECTION_TYPE_LABELS[fields.type]} inspection`,
    };
  }
  return {
    title: 'name' in fields ? fields.name : getLeaseTitle(state, id),
    subtitle: RECORD_LABELS[type],
  };
}

/** Counts the photos that `lostCopy` lists and `keptCopy` does not. */
function countLostPhotos(
  lostCopy: InspectionFields | null,
  keptCopy: InspectionFields | null
): number {
  const keptIds = keptCopy ? listPhotoIds(keptCopy) : [];
  return (lostCopy ? listPhotoIds(lostCopy) : []).filter((id) => !keptIds.includes(id)).length;
}

function describeLoss(lostParts: string[], photoCount: number): string {
  const parts = photoCount > 0 ? [...lostParts, formatCount(photoCount, 'photo')] : lostParts;
  return `You lose ${formatList(parts)}.`;
}

function getKeepChoice(
  entry: UnsyncedEntry,
  fullSizeIds: ReadonlySet<string>
): RejectionChoice | null {
  const inspection = hasType(entry, 'inspections') ? entry : null;
  switch (getKeepMethod(entry)) {
    case 'overwrite': {
      const photoCount = inspection
        ? countLostPhotos(inspection.server, inspection.local.fields)
        : 0;
      return {
        label: 'Keep mine',
        consequence: describeLoss(["the other phone's changes"], photoCount),
      };
    }
    case 'saveAsNew': {
      const photoIds = inspection ? listPhotoIds(inspection.local.fields) : [];
      const deletedCount = photoIds.filter((id) => !fullSizeIds.has(id)).length;
      return {
        label: entry.type === 'leases' ? 'Keep as new draft' : 'Keep as new',
        consequence:
          deletedCount === 0
            ? 'You lose nothing.'
            : `You keep everything except ${formatCount(deletedCount, 'photo')} that the other phone deleted.`,
      };
    }
    case 'retry':
      return {
        label: 'Try again',
        consequence: 'You lose nothing. It syncs once the cause is gone.',
      };
    case null:
      return null;
  }
}

function getDiscardChoice(state: RecordState, entry: UnsyncedEntry): RejectionChoice {
  const entries = listDiscardedEntries(state, entry);
  const photoCount = entries
    .filter((discarded) => hasType(discarded, 'inspections'))
    .reduce((sum, { local, server }) => sum + countLostPhotos(local.fields, server), 0);
  const lostParts = [
    entry.server ? "this phone's changes" : `this ${RECORD_LABELS[entry.type].toLowerCase()}`,
  ];
  for (const type of ['leases', 'inspections'] as const) {
    const count = entries.slice(1).filter((dependent) => dependent.type === type).length;
    if (count > 0)
      lostParts.push(formatCount(count, `unsynced ${RECORD_LABELS[type].toLowerCase()}`));
  }
  return { label: 'Discard', consequence: describeLoss(lostParts, photoCount) };
}

/** `fullSizeIds` are the photos whose full-size file is still on this phone. */
export function getRejectionMessages(
  state: RecordState,
  entry: UnsyncedEntry,
  fullSizeIds: ReadonlySet<string>
): RejectionMessages {
  return {
    ...getHeading(state, entry),
    reason: getReason(entry),
    keep: getKeepChoice(entry, fullSizeIds),
    discard: getDiscardChoice(state, entry),
  };
}
