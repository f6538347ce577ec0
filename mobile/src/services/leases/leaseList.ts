import {
  type CalendarDate,
  countDaysBetween,
  getLeaseProperty,
  getLeaseStatus,
  type LeaseStatus,
  listTenantNames,
  normaliseSearchText,
  type Property,
} from '@doorsill/domain';

import type { RecordView } from '../../stores/recordViews';

export interface LeaseListItem {
  id: string;
  lease: RecordView<'leases'>;
  propertyName: string;
  status: LeaseStatus;
  daysLeft: number;
  searchText: string;
}

export interface LeaseListCriteria {
  query: string;
  status: LeaseStatus | 'all';
  sortOrder: 'soonestFirst' | 'latestFirst';
}

export const DEFAULT_CRITERIA: LeaseListCriteria = {
  query: '',
  status: 'all',
  sortOrder: 'soonestFirst',
};

/** Computes everything that does not depend on the criteria, so that a keystroke only filters. */
export function buildLeaseListItems(
  leases: readonly RecordView<'leases'>[],
  properties: readonly Property[],
  today: CalendarDate
): LeaseListItem[] {
  const propertiesById = new Map(properties.map((property) => [property.id, property]));
  return leases.map((lease) => {
    const currentProperty = propertiesById.get(lease.propertyId);
    const { name, addressLines } = getLeaseProperty(lease, currentProperty);
    const searchTerms = [name, currentProperty?.name, ...addressLines, ...listTenantNames(lease)];
    return {
      id: lease.id,
      lease,
      propertyName: name,
      status: getLeaseStatus(lease, today),
      daysLeft: countDaysBetween(today, lease.endDate),
      searchText: normaliseSearchText(searchTerms.join(' ')),
    };
  });
}

function hasEnded({ status }: LeaseListItem): boolean {
  return status === 'expired' || status === 'terminated';
}

/** Keeps the items that contain every word of the query. Ended leases sort last in either order. */
export function applyCriteria(
  items: readonly LeaseListItem[],
  { query, status, sortOrder }: LeaseListCriteria
): LeaseListItem[] {
  const words = normaliseSearchText(query).split(' ');
  const direction = sortOrder === 'soonestFirst' ? 1 : -1;
  return items
    .filter((item) => status === 'all' || item.status === status)
    .filter((item) => words.every((word) => item.searchText.includes(word)))
    .sort(
      (first, second) =>
        Number(hasEnded(first)) - Number(hasEnded(second)) ||
        direction * (first.daysLeft - second.daysLeft)
    );
}
