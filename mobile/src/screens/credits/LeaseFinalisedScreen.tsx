import { type CalendarDate, formatLongDate, getLeaseStatus, type Lease } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { Button, ButtonRow } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { ActionRow } from '../../components/common/Row';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StateMessage } from '../../components/common/StateMessage';
import { BalanceBadge } from '../../components/credits/BalanceBadge';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { Screen } from '../../components/layout/Screen';
import { useLeaseInspections } from '../../hooks/useLeaseInspections';
import { useOpenInspection } from '../../hooks/useOpenInspection';
import { usePropertyName } from '../../hooks/usePropertyName';
import { useRecord } from '../../hooks/useRecords';
import { useSending } from '../../hooks/useSending';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';

function describeStatus(lease: Lease, today: CalendarDate): string {
  const status = getLeaseStatus(lease, today);
  if (status === 'active')
    return `is active. We'll email you ${lease.reminderDays} days before it ends.`;
  return `${status === 'expired' ? 'ended' : 'ends'} on ${formatLongDate(lease.endDate)}.`;
}

function LeaseFinalised({ lease }: { lease: Lease }) {
  const navigation = useNavigation();
  const { emailLease, printLease } = useSending();
  const openInspection = useOpenInspection(lease);
  const hasMoveIn = useLeaseInspections(lease.id).length > 0;
  const detail = `${usePropertyName(lease.id)} ${describeStatus(lease, useToday())}`;

  const footer = (
    <ButtonRow>
      <Button
        label="Done"
        variant="secondary"
        className="grow"
        onPress={() => navigation.goBack()}
      />
      <Button
        icon="mail-outline"
        label="Email to tenant"
        className="grow"
        onPress={() => emailLease(lease.id)}
      />
    </ButtonRow>
  );
  return (
    <Screen isModal trailing={<BalanceBadge />} footer={footer}>
      <StateMessage
        icon="checkmark-circle"
        tone="success"
        title="Lease finalised"
        detail={detail}
      />
      <SectionHeading title="Next" />
      <RowCard>
        <ActionRow
          icon="log-in-outline"
          title={hasMoveIn ? 'Open move-in' : 'Start move-in'}
          subtitle="Record the condition with photos"
          onPress={() => openInspection('moveIn')}
        />
        <ActionRow
          icon="print-outline"
          title="Print"
          subtitle="For signing by hand"
          onPress={() => printLease(lease.id)}
        />
      </RowCard>
    </Screen>
  );
}

export function LeaseFinalisedScreen({ route }: ScreenProps<'LeaseFinalised'>) {
  const lease = useRecord('leases', route.params.leaseId);
  return lease ? <LeaseFinalised lease={lease} /> : <DeletedRecordScreen recordName="lease" />;
}
