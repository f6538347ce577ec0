import { LIMITS } from '@doorsill/domain';
import { useFieldArray } from 'react-hook-form';

import { EMPTY_CONTACT, type LeaseForm } from '../../../forms/leaseForm';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { ContactFields } from './ContactFields';

export function TenantCards({ form }: { form: LeaseForm }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tenants' });
  const hasSeveralTenants = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => {
        const partyName = hasSeveralTenants ? `Tenant ${index + 1}` : 'Tenant';
        return (
          <Card key={id} title={partyName}>
            {hasSeveralTenants && (
              <IconButton
                icon="trash-outline"
                label={`Remove ${partyName.toLowerCase()}`}
                color="muted"
                className="absolute right-1.5 top-1.5"
                onPress={() => remove(index)}
              />
            )}
            <ContactFields form={form} path={`tenants.${index}`} partyName={partyName} />
          </Card>
        );
      })}
      {fields.length < LIMITS.tenantCount && (
        <Button
          icon="person-add-outline"
          label="Add another tenant"
          variant="secondary"
          isCompact
          onPress={() => append(EMPTY_CONTACT)}
        />
      )}
    </>
  );
}
