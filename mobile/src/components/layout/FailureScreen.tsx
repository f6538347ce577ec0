import { ScrollView } from 'react-native';

import type { Message } from '../../services/errorMessages';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';

interface FailureScreenProps extends Message {
  actionLabel: string;
  onAction: () => void;
}

/** A screen that works without navigation or a session. */
export function FailureScreen({ actionLabel, onAction, ...message }: FailureScreenProps) {
  return (
    <ScrollView className="bg-background" contentContainerClassName="grow px-5 py-16">
      <StateMessage icon="warning-outline" tone="warning" {...message}>
        <Button label={actionLabel} onPress={onAction} />
      </StateMessage>
    </ScrollView>
  );
}
