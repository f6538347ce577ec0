import type { LeaseForm } from '../../../forms/leaseForm';
import { Card } from '../../common/Card';
import { ContactFields } from './ContactFields';
import { DatesCard } from './DatesCard';
import { PropertyField } from './PropertyField';
import { ReminderCard } from './ReminderCard';
import { RentCard } from './RentCard';
import { TemplateField } from './TemplateField';
import { TenantCards } from './TenantCards';

export function DraftFields({ form, leaseId }: { form: LeaseForm; leaseId: string }) {
  return (
    <>
      <Card title="Property and template">
        <PropertyField form={form} leaseId={leaseId} />
        <TemplateField form={form} />
      </Card>
      <DatesCard form={form} />
      <RentCard form={form} />
      <TenantCards form={form} />
      <Card title="Landlord">
        <ContactFields form={form} path="landlord" partyName="Landlord" />
      </Card>
      <ReminderCard form={form} />
    </>
  );
}
