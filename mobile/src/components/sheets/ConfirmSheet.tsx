import type { CloseSheet } from '../../contexts/SheetProvider';
import { Button, ButtonRow } from '../common/Button';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

export interface ConfirmSheetOptions {
  title: string;
  message: string;
  /** Lines that are listed under the message. The user can copy them. */
  items?: string[];
  /** Without it the sheet only informs, and has one button. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetOptions & { onClose: CloseSheet<true> }) {
  const { title, message, items = [], confirmLabel, cancelLabel = 'Cancel', onClose } = props;
  const footer = confirmLabel ? (
    <ButtonRow>
      <Button label={cancelLabel} variant="secondary" className="grow" onPress={() => onClose()} />
      <Button
        label={confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        className="grow"
        onPress={() => onClose(true)}
      />
    </ButtonRow>
  ) : (
    <Button label="OK" onPress={() => onClose()} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{message}</Text>
      {items.map((item, index) => (
        <Text
          key={index}
          selectable
          weight="medium"
          className="rounded-input bg-background px-4 py-3">
          {item}
        </Text>
      ))}
    </Sheet>
  );
}
