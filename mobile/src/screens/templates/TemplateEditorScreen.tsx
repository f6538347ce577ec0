import { DEFAULT_TEMPLATE } from '@doorsill/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ButtonRow } from '../../components/common/Button';
import { MenuButton } from '../../components/common/MenuButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { TermList } from '../../components/templates/TermList';
import { useRuntime } from '../../contexts/runtimeContexts';
import { duplicateTemplate, type TemplateForm, templateFormSchema } from '../../forms/templateForm';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useInitialRecord } from '../../hooks/useRecords';
import { useTermList } from '../../hooks/useTermList';
import type { ScreenProps } from '../../navigation/routes';

export function TemplateEditorScreen({ route, navigation }: ScreenProps<'TemplateEditor'>) {
  const { templateId, sourceTemplateId, openTermId } = route.params;
  const { random } = useRuntime().services;
  const template = useInitialRecord('templates', templateId);
  const sourceTemplate = useInitialRecord('templates', sourceTemplateId) ?? DEFAULT_TEMPLATE;
  const [{ name, terms }] = useState(() => template ?? duplicateTemplate(sourceTemplate, random));
  const form: TemplateForm = useForm({
    defaultValues: { name, terms },
    resolver: zodResolver(templateFormSchema),
  });
  const termList = useTermList(form, openTermId);
  const { saveRecord, deleteRecord } = useRecordEditor({
    type: 'templates',
    id: templateId,
    loadedRecord: template,
    hasUnsavedEdits: form.formState.isDirty,
  });

  function openDuplicate(): void {
    navigation.replace('TemplateEditor', {
      templateId: random.createUuid(),
      sourceTemplateId: templateId,
    });
  }

  const menu = template && (
    <MenuButton
      title="Template"
      items={[
        {
          title: 'Duplicate',
          subtitle: 'Copies the saved version',
          icon: 'copy-outline',
          value: openDuplicate,
        },
        { title: 'Delete', icon: 'trash-outline', tone: 'danger', value: deleteRecord },
      ]}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        icon="add"
        label="Add term"
        variant="secondary"
        className="grow"
        disabled={termList.isFull}
        onPress={termList.addTerm}
      />
      <Button
        label="Save"
        className="grow"
        onPress={form.handleSubmit(saveRecord, termList.openFirstInvalidTerm)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      isModal
      title={template ? 'Edit template' : 'New template'}
      trailing={menu}
      footer={footer}>
      <FormTextField control={form.control} name="name" label="Name" />
      <TermList form={form} termList={termList} />
    </Screen>
  );
}
