import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useRuntime } from '../contexts/runtimeContexts';
import {
  createLeaseFormValues,
  createNewLeaseValues,
  finalisedLeaseFormSchema,
  type LeaseForm,
  leaseFormSchema,
} from '../forms/leaseForm';
import { useUser } from './useUser';
import { useInitialRecord, useRecords } from './useRecords';
import { useToday } from './useToday';

/** Returns the form of `leaseId`, and the lease as it was loaded; undefined for a new lease. */
export function useLeaseForm(leaseId: string, sourceLeaseId: string | undefined) {
  const lease = useInitialRecord('leases', leaseId);
  const prefillSources = {
    sourceLease: useInitialRecord('leases', sourceLeaseId),
    leases: useRecords('leases'),
    propertyIds: useRecords('properties').map(({ id }) => id),
    templateIds: useRecords('templates').map(({ id }) => id),
    accountEmail: useUser().email,
    deviceCurrency: useRuntime().services.deviceCurrency,
    today: useToday(),
  };
  const [defaultValues] = useState(() =>
    lease ? createLeaseFormValues(lease) : createNewLeaseValues(prefillSources)
  );
  const schema = lease?.finalisedAt ? finalisedLeaseFormSchema : leaseFormSchema;
  const form: LeaseForm = useForm({ defaultValues, resolver: zodResolver(schema) });
  return { form, lease };
}
