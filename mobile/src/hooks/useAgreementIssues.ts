import {
  type Agreement,
  type Lease,
  PLACEHOLDER_LABELS,
  type PlaceholderName,
} from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import type { LeaseFieldName } from '../navigation/routes';

interface AgreementIssue {
  message: string;
  shortActionLabel: string;
  actionLabel: string;
  openField: () => void;
}

/** Lists the missing values and unknown placeholders of a draft, each with the way to its field. */
export function useAgreementIssues(lease: Lease, agreement: Agreement): AgreementIssue[] {
  const navigation = useNavigation();
  const { id: leaseId, propertyId, templateId } = lease;

  const leaseFieldNames: Partial<Record<PlaceholderName, LeaseFieldName>> = {
    landlordName: 'landlord.name',
    rentAmount: 'rentAmount',
    depositAmount: 'depositAmount',
    tenantName: `tenants.${lease.tenants.findIndex(({ name }) => name === '')}.name`,
  };

  function openValueField(name: PlaceholderName): void {
    if (name === 'propertyAddress') {
      navigation.navigate('PropertyEditor', { propertyId, focusedField: 'address' });
    } else {
      navigation.navigate('LeaseEditor', { leaseId, focusedField: leaseFieldNames[name] });
    }
  }

  function openTerm(placeholder: string): void {
    const term = agreement.terms.find(({ title, paragraphs }) =>
      [...title, ...paragraphs.flat()].some(({ text }) => text === placeholder)
    );
    if (templateId) navigation.navigate('TemplateEditor', { templateId, openTermId: term?.id });
  }

  return [
    ...agreement.missingValues.map((name) => ({
      message: `${PLACEHOLDER_LABELS[name]} is missing`,
      shortActionLabel: 'Add',
      actionLabel: `Add ${PLACEHOLDER_LABELS[name].toLowerCase()}`,
      openField: () => openValueField(name),
    })),
    ...agreement.unknownPlaceholders.map((placeholder) => ({
      message: `Unknown placeholder ${placeholder}`,
      shortActionLabel: 'Fix',
      actionLabel: 'Edit the template',
      openField: () => openTerm(placeholder),
    })),
  ];
}
