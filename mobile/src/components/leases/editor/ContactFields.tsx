import { LIMITS } from '@doorsill/domain';

import type { LeaseForm } from '../../../forms/leaseForm';
import { FormTextField } from '../../forms/FormTextField';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../forms/TextField';

export type ContactPath = 'landlord' | `tenants.${number}`;

interface ContactFieldsProps {
  form: LeaseForm;
  path: ContactPath;
  /** Starts each field's accessibility label: "Tenant 2". */
  partyName: string;
  hasNameField?: boolean;
}

export function ContactFields({ form, path, partyName, hasNameField = true }: ContactFieldsProps) {
  // Autofill offers the details of the phone's owner, who is the landlord.
  const allowsAutofill = path === 'landlord';
  return (
    <>
      {hasNameField && (
        <FormTextField
          control={form.control}
          name={`${path}.name`}
          label="Full name"
          aria-label={`${partyName} name`}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete={allowsAutofill ? 'name' : 'off'}
          {...NEXT_FIELD_PROPS}
        />
      )}
      <FormTextField
        control={form.control}
        name={`${path}.email`}
        label="Email"
        aria-label={`${partyName} email`}
        {...EMAIL_INPUT_PROPS}
        autoComplete={allowsAutofill ? 'email' : 'off'}
        {...NEXT_FIELD_PROPS}
      />
      <FormTextField
        control={form.control}
        name={`${path}.phone`}
        label="Phone"
        aria-label={`${partyName} phone`}
        keyboardType="phone-pad"
        autoComplete={allowsAutofill ? 'tel' : 'off'}
        {...(path !== 'landlord' && NEXT_FIELD_PROPS)}
      />
    </>
  );
}
