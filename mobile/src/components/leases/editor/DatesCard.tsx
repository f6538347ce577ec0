import { formatShortDate, getTermEndDate } from '@doorsill/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { LeaseForm } from '../../../forms/leaseForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { Card } from '../../common/Card';
import { FieldError } from '../../forms/Field';
import { RadioGroup } from '../../forms/RadioGroup';
import { SelectField } from '../../forms/SelectField';

const PRESET_MONTH_COUNTS = [6, 12, 24];

export function DatesCard({ form }: { form: LeaseForm }) {
  const { control } = form;
  const { askDate } = useDialogs();
  const { value: startDate, onChange: setStartDate } = useController({
    control,
    name: 'startDate',
  }).field;
  const {
    field: { ref, value: endDate, onChange: onEndDateChange },
    fieldState: { error },
  } = useController({ control, name: 'endDate' });
  const preset = PRESET_MONTH_COUNTS.find((count) => getTermEndDate(startDate, count) === endDate);

  function setEndDate(date: string): void {
    onEndDateChange(date);
    void form.trigger('endDate');
  }

  /** A lease with a preset duration keeps that duration. */
  async function chooseStartDate(): Promise<void> {
    const date = await askDate('Start date', startDate);
    if (!date) return;
    setStartDate(date);
    setEndDate(preset ? getTermEndDate(date, preset) : endDate);
  }

  async function chooseEndDate(): Promise<void> {
    const date = await askDate('End date', endDate);
    if (date) setEndDate(date);
  }

  return (
    <Card title="Dates">
      <View className="gap-1.5">
        <View className="flex-row flex-wrap gap-2">
          <SelectField
            label="Start"
            icon="calendar-outline"
            value={formatShortDate(startDate)}
            onPress={chooseStartDate}
            className="grow basis-[136px]"
          />
          <SelectField
            ref={ref}
            label="End"
            icon="calendar-outline"
            value={formatShortDate(endDate)}
            isInvalid={!!error}
            onPress={chooseEndDate}
            className="grow basis-[136px]"
          />
        </View>
        <FieldError error={error?.message} />
      </View>
      <RadioGroup
        label="Duration"
        options={PRESET_MONTH_COUNTS}
        value={preset ?? null}
        getLabel={(monthCount) => `${monthCount} months`}
        onChange={(monthCount) => setEndDate(getTermEndDate(startDate, monthCount))}
        isSegmented
      />
    </Card>
  );
}
