import { useMemo } from 'react';

import {
  applyCriteria,
  buildLeaseListItems,
  type LeaseListCriteria,
} from '../services/leases/leaseList';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

export function useLeaseList(criteria: LeaseListCriteria) {
  const leases = useRecords('leases');
  const properties = useRecords('properties');
  const today = useToday();
  const allItems = useMemo(
    () => buildLeaseListItems(leases, properties, today),
    [leases, properties, today]
  );
  const items = useMemo(() => applyCriteria(allItems, criteria), [allItems, criteria]);
  return { items, hasLeases: allItems.length > 0 };
}
