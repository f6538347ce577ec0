import { Button } from '../../components/common/Button';
import { StateMessage } from '../../components/common/StateMessage';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { RejectionCard } from '../../components/sync/RejectionCard';
import { SYNC_MARKS } from '../../components/sync/SyncMark';
import { useRejectedEntries } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';

export function RejectionsScreen({ navigation }: ScreenProps<'Rejections'>) {
  const entries = useRejectedEntries();
  if (entries.length === 0) {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <StateMessage icon="checkmark-circle" tone="success" title="Nothing left to review" />
      </Screen>
    );
  }
  return (
    <Screen title={SYNC_MARKS.rejected.label}>
      <Text color="muted">Your changes stay on this phone until you decide.</Text>
      {entries.map((entry) => (
        <RejectionCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
