import { LIMITS } from '@doorsill/domain';
import { useFieldArray } from 'react-hook-form';

import {
  EMPTY_CONTACT,
  formatTenantLabel,
  isContactEmpty,
  type LeaseForm,
} from '../../../forms/leaseForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';
import { ContactFields } from './ContactFields';

export function TenantCards({ form }: { form: LeaseForm }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'tenants' });
  const { askConfirmation } = useDialogs();

  async function removeTenant(index: number): Promise<void> {
    const tenant = form.getValues(`tenants.${index}`);
    const isConfirmed =
      isContactEmpty(tenant) ||
      (await askConfirmation({
        title: `Remove ${tenant.name.trim() || 'this tenant'}?`,
        message: 'Their details are removed from this lease.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const partyName = formatTenantLabel(index, fields.length);
        return (
          <Card key={id} title={partyName}>
            {fields.length > 1 && (
              <IconButton
                icon="trash-outline"
                label={`Remove ${partyName.toLowerCase()}`}
                color="muted"
                className="absolute right-1.5 top-1.5"
                onPress={() => removeTenant(index)}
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
