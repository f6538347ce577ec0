import {
  formatCount,
  formatDateRange,
  formatList,
  type Inspection,
  INSPECTION_TYPE_LABELS,
  type Lease,
  listPhotoIds,
  listTenantNames,
  type RecordType,
} from '@doorsill/domain';

import type { RecordState } from '../stores/recordState';
import { createView, findView, listLeaseInspections } from '../stores/recordViews';

/** A prompt without `confirmLabel` explains why the record cannot be deleted. */
interface DeletionPrompt {
  title: string;
  message: string;
  items?: string[];
  confirmLabel?: string;
}

/** Checks the server copies too, because the server does not know an unsynced edit. */
function describeLeasesUsing(state: RecordState, usesRecord: (lease: Lease) => boolean): string[] {
  return Object.values(state.leases)
    .filter((entry) => usesRecord(createView(entry)) || (entry.server && usesRecord(entry.server)))
    .map(createView)
    .map(
      (lease) =>
        `${formatList(listTenantNames(lease))}\n${formatDateRange(lease.startDate, lease.endDate)}`
    );
}

function describeInspection(inspection: Inspection): string {
  const photoCount = formatCount(listPhotoIds(inspection).length, 'photo');
  return `${INSPECTION_TYPE_LABELS[inspection.type]} inspection, ${photoCount}`;
}

function getPropertyPrompt(state: RecordState, propertyId: string): DeletionPrompt {
  const items = describeLeasesUsing(state, (lease) => lease.propertyId === propertyId);
  if (items.length > 0) {
    return {
      title: 'This property is in use',
      message: "It can't be deleted while a lease uses it:",
      items,
    };
  }
  return {
    title: 'Delete this property?',
    message: "Its address, notes and spaces are deleted. This can't be undone.",
    confirmLabel: 'Delete',
  };
}

function getTemplatePrompt(state: RecordState, templateId: string): DeletionPrompt {
  const items = describeLeasesUsing(
    state,
    (lease) => lease.templateId === templateId && !lease.finalisedAt
  );
  if (items.length > 0) {
    return {
      title: 'This template is in use',
      message: "It can't be deleted while a draft uses it:",
      items,
    };
  }
  return {
    title: 'Delete this template?',
    message: "Finalised leases keep their text. This can't be undone.",
    confirmLabel: 'Delete',
  };
}

function getLeasePrompt(state: RecordState, leaseId: string): DeletionPrompt {
  const isFinalised = !!findView(state, 'leases', leaseId)?.finalisedAt;
  const items = listLeaseInspections(state, leaseId).map(describeInspection);
  const sentences = [
    "This can't be undone.",
    isFinalised && 'The credit is not returned.',
    items.length > 0 &&
      'Its inspections are deleted too, and photo links that you sent stop working:',
  ];
  return {
    title: isFinalised ? 'Delete this lease?' : 'Delete this draft?',
    message: sentences.filter(Boolean).join(' '),
    items,
    confirmLabel: 'Delete',
  };
}

function getInspectionPrompt(state: RecordState, inspectionId: string): DeletionPrompt {
  const inspection = findView(state, 'inspections', inspectionId);
  return {
    title: 'Delete this inspection?',
    message: "Its ratings, comments and photos are deleted. This can't be undone.",
    items: inspection && [describeInspection(inspection)],
    confirmLabel: 'Delete',
  };
}

export const DELETION_PROMPTS: Record<
  RecordType,
  (state: RecordState, id: string) => DeletionPrompt
> = {
  properties: getPropertyPrompt,
  templates: getTemplatePrompt,
  leases: getLeasePrompt,
  inspections: getInspectionPrompt,
};
