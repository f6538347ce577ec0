import { REMINDER_DAY_OPTIONS } from '@doorsill/domain';
import { useController } from 'react-hook-form';

import type { LeaseForm } from '../../../forms/leaseForm';
import { useUser } from '../../../hooks/useUser';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { RadioGroup } from '../../forms/RadioGroup';

export function ReminderCard({ form }: { form: LeaseForm }) {
  const { notifyEmail } = useUser();
  const { value, onChange } = useController({ control: form.control, name: 'reminderDays' }).field;
  return (
    <Card title="Reminder">
      <RadioGroup
        label="Reminder lead time"
        options={REMINDER_DAY_OPTIONS}
        value={value}
        getLabel={(dayCount) => `${dayCount} days`}
        onChange={(dayCount) => onChange(dayCount)}
      />
      <Text variant="caption" color="muted">
        We'll email {notifyEmail} {value} days before the lease ends.
      </Text>
    </Card>
  );
}
