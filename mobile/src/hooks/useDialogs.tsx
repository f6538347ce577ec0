import { ChoiceSheet, type ChoiceSheetOptions } from '../components/sheets/ChoiceSheet';
import { ConfirmSheet, type ConfirmSheetOptions } from '../components/sheets/ConfirmSheet';
import { DateSheet } from '../components/sheets/DateSheet';
import { SearchSheet } from '../components/sheets/SearchSheet';
import { useOpenSheet } from '../contexts/SheetProvider';

const MAX_CHOICES_WITHOUT_SEARCH = 8;

export function useDialogs() {
  const openSheet = useOpenSheet();

  async function askConfirmation(options: ConfirmSheetOptions): Promise<boolean> {
    const result = await openSheet<true>((close) => <ConfirmSheet {...options} onClose={close} />);
    return result ?? false;
  }

  function askChoice<Value>(options: ChoiceSheetOptions<Value>): Promise<Value | undefined> {
    const ListSheet =
      options.choices.length > MAX_CHOICES_WITHOUT_SEARCH ? SearchSheet : ChoiceSheet;
    return openSheet<Value>((close) => <ListSheet {...options} onClose={close} />);
  }

  function askDate(title: string, selectedDate: string): Promise<string | undefined> {
    return openSheet<string>((close) => (
      <DateSheet title={title} selectedDate={selectedDate} onClose={close} />
    ));
  }

  return { askConfirmation, askChoice, askDate };
}
