import type { Lease } from '@doorsill/domain';

import { formatTenantLabel, type LeaseForm } from '../../../forms/leaseForm';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { Row } from '../../common/Row';
import { ContactFields, type ContactPath } from './ContactFields';
import { ReminderCard } from './ReminderCard';

export function FinalisedFields({ form, lease }: { form: LeaseForm; lease: Lease }) {
  function renderContactCard(path: ContactPath, partyName: string, name: string) {
    return (
      <Card key={path}>
        <Row icon="person-outline" title={name || 'No name'} subtitle={partyName} />
        <ContactFields form={form} path={path} partyName={partyName} hasNameField={false} />
      </Card>
    );
  }

  return (
    <>
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title="The agreement is locked"
        detail="Contacts and the reminder stay editable."
      />
      {lease.tenants.map(({ name }, index) =>
        renderContactCard(`tenants.${index}`, formatTenantLabel(index, lease.tenants.length), name)
      )}
      {renderContactCard('landlord', 'Landlord', lease.landlord.name)}
      {lease.terminationDate === null && <ReminderCard form={form} />}
    </>
  );
}
