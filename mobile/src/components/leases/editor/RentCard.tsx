import {
  CURRENCIES,
  formatAmountInput,
  parseAmountInput,
  RENT_FREQUENCIES,
} from '@doorsill/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { AmountFieldName, LeaseForm } from '../../../forms/leaseForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { Card } from '../../common/Card';
import { FormTextField } from '../../forms/FormTextField';
import { RadioGroup } from '../../forms/RadioGroup';
import { SelectField } from '../../forms/SelectField';
import { NEXT_FIELD_PROPS } from '../../forms/TextField';

const FREQUENCY_LABELS = { weekly: 'Weekly', monthly: 'Monthly' };

interface AmountFieldProps {
  form: LeaseForm;
  name: AmountFieldName;
  label: string;
  className?: string;
}

function showParsedAmount(form: LeaseForm, name: AmountFieldName): void {
  const currency = form.getValues('currency');
  const result = parseAmountInput(form.getValues(name), currency);
  if (result.success) form.setValue(name, formatAmountInput(result.amount, currency));
  void form.trigger(name);
}

function AmountField({ form, name, ...fieldProps }: AmountFieldProps) {
  return (
    <FormTextField
      control={form.control}
      name={name}
      keyboardType="decimal-pad"
      onBlur={() => showParsedAmount(form, name)}
      {...NEXT_FIELD_PROPS}
      {...fieldProps}
    />
  );
}

export function RentCard({ form }: { form: LeaseForm }) {
  const { control } = form;
  const { askChoice } = useDialogs();
  const currency = useController({ control, name: 'currency' }).field;
  const frequency = useController({ control, name: 'rentFrequency' }).field;

  async function chooseCurrency(): Promise<void> {
    const choices = CURRENCIES.map(({ code, name }) => ({
      value: code,
      title: code,
      subtitle: name,
      isSelected: code === currency.value,
    })).sort((first, second) => Number(second.isSelected) - Number(first.isSelected));
    const code = await askChoice({ title: 'Currency', choices });
    if (!code) return;
    currency.onChange(code);
    showParsedAmount(form, 'rentAmount');
    showParsedAmount(form, 'depositAmount');
  }

  return (
    <Card title="Rent and deposit">
      <View className="flex-row gap-2">
        <AmountField form={form} name="rentAmount" label="Rent" className="flex-1" />
        <SelectField
          label="Currency"
          value={currency.value}
          onPress={chooseCurrency}
          className="w-2/5"
        />
      </View>
      <RadioGroup
        label="Rent frequency"
        options={RENT_FREQUENCIES}
        value={frequency.value}
        getLabel={(option) => FREQUENCY_LABELS[option]}
        onChange={(option) => frequency.onChange(option)}
        isSegmented
      />
      <AmountField form={form} name="depositAmount" label="Deposit" />
    </Card>
  );
}
