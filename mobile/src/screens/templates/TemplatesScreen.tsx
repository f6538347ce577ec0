import { DEFAULT_TEMPLATE, formatCount, formatShortDate, getLocalDate } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RecordCard, type RecordCardProps } from '../../components/layout/RecordCard';
import { RecordList } from '../../components/layout/RecordList';
import { TabHeader } from '../../components/layout/TabHeader';
import { useRuntime } from '../../contexts/runtimeContexts';
import { useRecords, useRecordsByName } from '../../hooks/useRecords';

type TemplateCard = RecordCardProps & { id: string };

export function TemplatesScreen() {
  const navigation = useNavigation();
  const { random } = useRuntime().services;
  const templates = useRecordsByName('templates');
  const leases = useRecords('leases');

  const openEditor = (templateId: string) => navigation.navigate('TemplateEditor', { templateId });

  function getDetails(templateId: string | null, termCount: number): [string, string] {
    const leaseCount = leases.filter((lease) => lease.templateId === templateId).length;
    return [formatCount(termCount, 'term'), formatCount(leaseCount, 'lease')];
  }

  const defaultCard: TemplateCard = {
    id: 'default',
    icon: 'lock-closed-outline',
    title: DEFAULT_TEMPLATE.name,
    subtitle: 'Built in, read-only',
    details: getDetails(null, DEFAULT_TEMPLATE.terms.length),
    syncState: 'synced',
    onPress: () => navigation.navigate('DefaultTemplate'),
  };
  const customCards = templates.map(({ id, name, terms, updatedAt, syncState }): TemplateCard => ({
    id,
    icon: 'document-text-outline',
    title: name,
    subtitle: `Edited ${formatShortDate(getLocalDate(new Date(updatedAt)))}`,
    details: getDetails(id, terms.length),
    syncState,
    onPress: () => openEditor(id),
  }));

  return (
    <View className="flex-1">
      <TabHeader title="Templates" />
      <RecordList
        items={[defaultCard, ...customCards]}
        renderCard={(card) => <RecordCard {...card} />}
        createLabel="New template"
        onCreate={() => openEditor(random.createUuid())}
      />
    </View>
  );
}
