import { normaliseSearchText } from '@doorsill/domain';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import type { CloseSheet } from '../../contexts/SheetProvider';
import { Text } from '../common/Text';
import { SearchField } from '../forms/SearchField';
import { ChoiceRow, type ChoiceSheetOptions } from './ChoiceSheet';
import { Sheet } from './Sheet';

/** A `ChoiceSheet` for a long list. */
export function SearchSheet<Value>(
  props: ChoiceSheetOptions<Value> & { onClose: CloseSheet<Value> }
) {
  const { title, choices, onClose } = props;
  const [query, setQuery] = useState('');
  const matchingChoices = choices.filter((choice) =>
    normaliseSearchText(`${choice.title} ${choice.subtitle ?? ''}`).includes(
      normaliseSearchText(query)
    )
  );
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <View className="h-[480px] shrink gap-2">
        <SearchField
          label="Search"
          value={query}
          onChange={setQuery}
          className="mx-5 border border-input-border"
        />
        <FlatList
          data={matchingChoices}
          renderItem={({ item }) => <ChoiceRow choice={item} onChoose={onClose} />}
          ListEmptyComponent={
            <Text color="muted" className="py-6 text-center">
              Nothing matches “{query.trim()}”
            </Text>
          }
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-5"
        />
      </View>
    </Sheet>
  );
}
