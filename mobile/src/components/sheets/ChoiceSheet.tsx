import { View } from 'react-native';

import type { CloseSheet } from '../../contexts/SheetProvider';
import { Icon } from '../common/Icon';
import { Row, type RowContent } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { Sheet } from './Sheet';

export interface Choice<Value> extends RowContent {
  value: Value;
  isSelected?: boolean;
}

export interface ChoiceSheetOptions<Value> {
  title: string;
  choices: Choice<Value>[];
}

interface ChoiceRowProps<Value> {
  choice: Choice<Value>;
  onChoose: (value: Value) => void;
}

export function ChoiceRow<Value>({ choice, onChoose }: ChoiceRowProps<Value>) {
  const { value, isSelected, ...content } = choice;
  return (
    <Touchable aria-selected={isSelected} onPress={() => onChoose(value)} className="py-1.5">
      <Row
        {...content}
        trailing={isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
      />
    </Touchable>
  );
}

export function ChoiceSheet<Value>(
  props: ChoiceSheetOptions<Value> & { onClose: CloseSheet<Value> }
) {
  const { title, choices, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {choices.map((choice, index) => (
          <ChoiceRow key={index} choice={choice} onChoose={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
