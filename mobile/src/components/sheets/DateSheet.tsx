import {
  addCalendarMonths,
  type CalendarDate,
  formatLongDate,
  formatMonth,
  MAX_DATE,
  MIN_DATE,
} from '@doorsill/domain';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { CloseSheet } from '../../contexts/SheetProvider';
import { FONT_FAMILIES } from '../../theme/fontFamilies';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Sheet } from './Sheet';

// With one height for every month, the step buttons stay under the thumb.
const SIX_WEEKS_HEIGHT = 316;

interface DayButtonProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayButton({ date, state, marking, onPress }: DayButtonProps) {
  if (!date) return null;
  const isSelected = marking?.selected ?? false;
  const isOtherMonth = state === 'disabled';
  const unselectedColor = isOtherMonth ? 'muted' : 'foreground';
  return (
    <Touchable
      aria-label={formatLongDate(date.dateString)}
      aria-selected={isSelected}
      onPress={() => onPress?.(date)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        isSelected && 'bg-primary',
        state === 'today' && 'border border-primary'
      )}>
      <Text
        weight={isOtherMonth ? 'regular' : 'medium'}
        color={isSelected ? 'on-primary' : unselectedColor}>
        {date.day}
      </Text>
    </Touchable>
  );
}

interface DateSheetProps {
  title: string;
  selectedDate: CalendarDate;
  onClose: CloseSheet<CalendarDate>;
}

export function DateSheet({ title, selectedDate, onClose }: DateSheetProps) {
  const palette = usePalette();
  const [visibleDate, setVisibleDate] = useState(selectedDate);

  function renderStepButton(label: string, icon: IconName, monthCount: number) {
    const date = addCalendarMonths(visibleDate, monthCount);
    return (
      <IconButton
        label={label}
        icon={icon}
        disabled={date < MIN_DATE || date > MAX_DATE}
        onPress={() => setVisibleDate(date)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="-mx-4">
        <View className="flex-row items-center">
          {renderStepButton('Previous year', 'play-back-outline', -12)}
          {renderStepButton('Previous month', 'chevron-back', -1)}
          <Text
            variant="subheading"
            accessibilityLiveRegion="polite"
            className="flex-1 text-center">
            {formatMonth(visibleDate)}
          </Text>
          {renderStepButton('Next month', 'chevron-forward', 1)}
          {renderStepButton('Next year', 'play-forward-outline', 12)}
        </View>
        <Calendar
          // Calendar reads its theme only when it mounts.
          key={palette.surface}
          initialDate={visibleDate}
          markedDates={{ [selectedDate]: { selected: true } }}
          onDayPress={({ dateString }) => onClose(dateString)}
          dayComponent={DayButton}
          firstDay={1}
          style={{ minHeight: SIX_WEEKS_HEIGHT }}
          hideArrows
          renderHeader={() => null}
          theme={{
            calendarBackground: palette.surface,
            textSectionTitleColor: palette.muted,
            textDayHeaderFontFamily: FONT_FAMILIES.medium,
            weekVerticalMargin: 1,
          }}
        />
      </View>
    </Sheet>
  );
}
