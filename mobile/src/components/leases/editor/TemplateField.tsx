import { DEFAULT_TEMPLATE, formatCount } from '@doorsill/domain';
import { useController } from 'react-hook-form';

import type { LeaseForm } from '../../../forms/leaseForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecordsByName } from '../../../hooks/useRecords';
import { SelectField } from '../../forms/SelectField';

export function TemplateField({ form }: { form: LeaseForm }) {
  const { askChoice } = useDialogs();
  const templates = [{ id: null, ...DEFAULT_TEMPLATE }, ...useRecordsByName('templates')];
  const { value, onChange } = useController({ control: form.control, name: 'templateId' }).field;

  async function chooseTemplate(): Promise<void> {
    const templateId = await askChoice({
      title: 'Template',
      choices: templates.map(({ id, name, terms }) => ({
        value: id,
        title: name,
        subtitle: formatCount(terms.length, 'term'),
        icon: 'document-text-outline',
        isSelected: id === value,
      })),
    });
    if (templateId !== undefined) onChange(templateId);
  }

  return (
    <SelectField
      label="Template"
      value={templates.find(({ id }) => id === value)?.name}
      placeholder="Choose a template"
      onPress={chooseTemplate}
    />
  );
}
