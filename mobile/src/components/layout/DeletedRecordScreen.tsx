import { StateMessage } from '../common/StateMessage';
import { Screen } from './Screen';

/** Replaces a screen whose record was deleted while it was open. */
export function DeletedRecordScreen({ recordName }: { recordName: string }) {
  return (
    <Screen>
      <StateMessage icon="trash-outline" tone="neutral" title={`This ${recordName} was deleted`} />
    </Screen>
  );
}
