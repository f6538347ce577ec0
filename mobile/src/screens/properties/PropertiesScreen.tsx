import { formatAddress, formatCount, PROPERTY_TYPE_LABELS } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/common/Button';
import { StateMessage } from '../../components/common/StateMessage';
import { RecordCard } from '../../components/layout/RecordCard';
import { RecordList } from '../../components/layout/RecordList';
import { TabHeader } from '../../components/layout/TabHeader';
import { PROPERTY_TYPE_ICONS } from '../../components/properties/icons';
import { useRuntime } from '../../contexts/runtimeContexts';
import { useRecords, useRecordsByName } from '../../hooks/useRecords';
import type { RecordView } from '../../stores/recordViews';

export function PropertiesScreen() {
  const navigation = useNavigation();
  const { random } = useRuntime().services;
  const properties = useRecordsByName('properties');
  const leases = useRecords('leases');

  const openEditor = (propertyId: string) => navigation.navigate('PropertyEditor', { propertyId });
  const openNewProperty = () => openEditor(random.createUuid());

  function renderCard({
    id,
    name,
    addressLines,
    type,
    spaces,
    syncState,
  }: RecordView<'properties'>) {
    const leaseCount = leases.filter(({ propertyId }) => propertyId === id).length;
    return (
      <RecordCard
        icon={PROPERTY_TYPE_ICONS[type]}
        title={name}
        subtitle={formatAddress(addressLines) || 'No address yet'}
        details={[
          `${PROPERTY_TYPE_LABELS[type]} · ${formatCount(spaces.length, 'space')}`,
          formatCount(leaseCount, 'lease'),
        ]}
        syncState={syncState}
        onPress={() => openEditor(id)}
      />
    );
  }

  const emptyState = (
    <StateMessage
      icon="home-outline"
      title="No properties yet"
      detail="Add a home and its spaces once, and use it for every lease and inspection.">
      <Button icon="add" label="Add property" onPress={openNewProperty} />
    </StateMessage>
  );

  return (
    <View className="flex-1">
      <TabHeader title="Properties" />
      <RecordList
        items={properties}
        renderCard={renderCard}
        emptyState={emptyState}
        createLabel="New property"
        onCreate={openNewProperty}
      />
    </View>
  );
}
