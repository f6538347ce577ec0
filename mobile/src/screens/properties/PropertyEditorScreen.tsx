import { PROPERTY_TYPE_LABELS, PROPERTY_TYPES } from '@doorsill/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { RadioGroup } from '../../components/forms/RadioGroup';
import { NEXT_FIELD_PROPS } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { SpacesEditor } from '../../components/properties/SpacesEditor';
import {
  createPropertyFormValues,
  type PropertyForm,
  propertyFormSchema,
} from '../../forms/propertyForm';
import { useAfterOpening } from '../../hooks/useAfterOpening';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function PropertyEditorScreen({ route }: ScreenProps<'PropertyEditor'>) {
  const { propertyId, focusedField } = route.params;
  const property = useInitialRecord('properties', propertyId);
  const form: PropertyForm = useForm({
    defaultValues: createPropertyFormValues(property),
    resolver: zodResolver(propertyFormSchema),
  });
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const { saveRecord, deleteRecord } = useRecordEditor({
    type: 'properties',
    id: propertyId,
    loadedRecord: property,
    hasUnsavedEdits: form.formState.isDirty,
  });

  useAfterOpening(() => {
    if (!property) form.setFocus('name');
    if (focusedField === 'address') form.setFocus('address');
  });

  return (
    <Screen
      isModal
      title={property?.name ?? 'New property'}
      trailing={
        property && (
          <IconButton
            icon="trash-outline"
            label="Delete property"
            color="danger"
            className="-mr-2.5"
            onPress={deleteRecord}
          />
        )
      }
      footer={<Button label="Save" onPress={form.handleSubmit(saveRecord)} />}>
      <Card title="Details">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as Elm House or Flat 2"
          autoCapitalize="words"
          {...NEXT_FIELD_PROPS}
        />
        <FormTextField
          control={control}
          name="address"
          label="Address"
          placeholder="As it should appear in the lease"
          autoCapitalize="words"
          autoComplete="street-address"
          multiline
        />
        <Field label="Type">
          <RadioGroup
            label="Type"
            options={PROPERTY_TYPES}
            value={type.value}
            getLabel={(option) => PROPERTY_TYPE_LABELS[option]}
            onChange={(option) => type.onChange(option)}
            isSegmented
          />
        </Field>
      </Card>
      <SpacesEditor form={form} startsWithSheet={focusedField === 'spaces'} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Only you see these"
        multiline
        className="mt-2"
      />
    </Screen>
  );
}
