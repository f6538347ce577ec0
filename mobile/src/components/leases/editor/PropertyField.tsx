import { formatAddress } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';

import { useRuntime } from '../../../contexts/runtimeContexts';
import type { LeaseForm } from '../../../forms/leaseForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLeaseInspections } from '../../../hooks/useLeaseInspections';
import { useRecord, useRecordsByName } from '../../../hooks/useRecords';
import { Text } from '../../common/Text';
import { SelectField } from '../../forms/SelectField';
import { PROPERTY_TYPE_ICONS } from '../../properties/icons';

const ADD_PROPERTY = 'addProperty';

export function PropertyField({ form, leaseId }: { form: LeaseForm; leaseId: string }) {
  const navigation = useNavigation();
  const { random } = useRuntime().services;
  const { askChoice } = useDialogs();
  const properties = useRecordsByName('properties');
  const isLocked = useLeaseInspections(leaseId).length > 0;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'propertyId' });

  // Selects the property that "Add property" opened, as soon as the user saves it.
  const [newPropertyId, setNewPropertyId] = useState<string>();
  const savedPropertyId = useRecord('properties', newPropertyId)?.id;
  useEffect(() => {
    if (savedPropertyId) onChange(savedPropertyId);
  }, [savedPropertyId, onChange]);

  function addProperty(): void {
    const propertyId = random.createUuid();
    setNewPropertyId(propertyId);
    navigation.navigate('PropertyEditor', { propertyId });
  }

  async function chooseProperty(): Promise<void> {
    const propertyChoices = properties.map(({ id, name, addressLines, type }) => ({
      value: id,
      title: name,
      subtitle: formatAddress(addressLines),
      icon: PROPERTY_TYPE_ICONS[type],
      isSelected: id === value,
    }));
    const choice = await askChoice({
      title: 'Property',
      choices: [
        { value: ADD_PROPERTY, title: 'Add property', icon: 'add', tone: 'success' },
        ...propertyChoices,
      ],
    });
    if (choice === ADD_PROPERTY) addProperty();
    else if (choice) onChange(choice);
  }

  const emptyProps = { placeholder: 'Add property', icon: 'add', onPress: addProperty } as const;
  return (
    <>
      <SelectField
        ref={ref}
        label="Property"
        value={properties.find(({ id }) => id === value)?.name}
        placeholder="Choose a property"
        error={fieldState.error?.message}
        disabled={isLocked}
        onPress={chooseProperty}
        {...(properties.length === 0 && emptyProps)}
      />
      {isLocked && (
        <Text variant="caption" color="muted" className="-mt-2">
          The property is locked because this lease has an inspection.
        </Text>
      )}
    </>
  );
}
