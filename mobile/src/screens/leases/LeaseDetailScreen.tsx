import { Banner } from '../../components/common/Banner';
import { SectionHeading } from '../../components/common/SectionHeading';
import { FinaliseButton } from '../../components/credits/FinaliseButton';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { Screen } from '../../components/layout/Screen';
import { AgreementCard } from '../../components/leases/AgreementCard';
import { InspectionsCard } from '../../components/leases/InspectionsCard';
import { LeaseMenu } from '../../components/leases/LeaseMenu';
import { LeaseSummaryCard } from '../../components/leases/LeaseSummaryCard';
import { RejectionBanner } from '../../components/sync/RejectionBanner';
import { useAgreement } from '../../hooks/useAgreement';
import { useAgreementIssues } from '../../hooks/useAgreementIssues';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { RecordView } from '../../stores/recordViews';

function LeaseDetail({ lease }: { lease: RecordView<'leases'> }) {
  const agreement = useAgreement(lease);
  const issues = useAgreementIssues(lease, agreement);
  const isDraft = lease.finalisedAt === null;
  return (
    <Screen
      title={agreement.property.name}
      trailing={<LeaseMenu lease={lease} />}
      footer={isDraft && <FinaliseButton />}>
      {lease.syncState === 'rejected' && <RejectionBanner />}
      <LeaseSummaryCard lease={lease} />
      {isDraft &&
        issues.map(({ message, shortActionLabel, openField }) => (
          <Banner
            key={message}
            tone="warning"
            title={message}
            action={{ label: shortActionLabel, onPress: openField }}
          />
        ))}
      <SectionHeading title="Inspections" />
      <InspectionsCard lease={lease} />
      <SectionHeading title="Agreement" />
      <AgreementCard terms={agreement.terms} />
    </Screen>
  );
}

export function LeaseDetailScreen({ route }: ScreenProps<'LeaseDetail'>) {
  const lease = useRecord('leases', route.params.leaseId);
  return lease ? <LeaseDetail lease={lease} /> : <DeletedRecordScreen recordName="lease" />;
}
