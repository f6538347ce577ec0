import { CONDITION_LABELS, type InspectionItem } from '@doorsill/domain';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../common/Icon';
import { OptionChip } from '../common/OptionChip';

// Leaves part of the previous chip visible.
const SCROLL_MARGIN = 72;

interface SpaceTabsProps {
  items: InspectionItem[];
  openItemId: string;
  onOpenIndex: (index: number) => void;
}

export function SpaceTabs({ items, openItemId, onOpenIndex }: SpaceTabsProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByItemId, setOffsetsByItemId] = useState<Record<string, number>>({});
  const openOffset = offsetsByItemId[openItemId] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, openOffset - SCROLL_MARGIN) });
  }, [openOffset]);

  return (
    <View role="radiogroup" aria-label="Spaces">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 pb-2 pt-3">
        {items.map(({ id, spaceLabel, condition }, index) => (
          <OptionChip
            key={id}
            label={spaceLabel}
            aria-label={`${spaceLabel}, ${condition ? CONDITION_LABELS[condition] : 'not rated'}`}
            isSelected={id === openItemId}
            leading={condition && <Icon name="checkmark-circle" size={18} color="success" />}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByItemId((offsets) => ({ ...offsets, [id]: layout.x }))
            }
            onPress={() => onOpenIndex(index)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
