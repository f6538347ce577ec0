import { INSPECTION_TYPE_LABELS, listPhotoIds } from '@doorsill/domain';
import { View } from 'react-native';

import { useRuntime } from '../../contexts/runtimeContexts';
import { useShowToast } from '../../contexts/ToastProvider';
import { useReportHtml } from '../../hooks/useReportHtml';
import { useSending } from '../../hooks/useSending';
import type { RecordView } from '../../stores/recordViews';
import { Button, ButtonRow } from '../common/Button';
import { SkeletonCards } from '../common/SkeletonCards';
import { StateMessage } from '../common/StateMessage';
import { StatusChip } from '../common/StatusChip';
import { Screen } from '../layout/Screen';
import { FailedUploadsBanner } from '../sending/FailedUploadsBanner';
import { RejectionBanner } from '../sync/RejectionBanner';

type InspectionProps = { inspection: RecordView<'inspections'> };

function ReportPage({ inspection }: InspectionProps) {
  const { HtmlView, linkOpener } = useRuntime().services;
  const { report, retryReport } = useReportHtml(inspection);
  const showToast = useShowToast();

  function openLink(url: string): void {
    linkOpener
      .openUrl(url)
      .catch(() => showToast({ tone: 'danger', title: "Couldn't open the link" }));
  }

  if (report === 'loading') return <SkeletonCards count={3} label="Preparing the report" />;
  if (report === 'failed') {
    return (
      <StateMessage icon="document-text-outline" tone="warning" title="Couldn't prepare the report">
        <Button label="Try again" variant="secondary" onPress={retryReport} />
      </StateMessage>
    );
  }
  return (
    <View className="flex-1 overflow-hidden rounded-t-input border border-b-0 border-border">
      <HtmlView html={report.html} accessibilityLabel="Report preview" onOpenLink={openLink} />
    </View>
  );
}

export function InspectionReport({ inspection }: InspectionProps) {
  const { printReport, emailReport } = useSending();
  const statusChip =
    inspection.status === 'completed' ? (
      <StatusChip label="Completed" tone="success" icon="lock-closed" />
    ) : (
      <StatusChip label="Draft" tone="primary" />
    );
  const footer = (
    <ButtonRow>
      <Button
        icon="print-outline"
        label="Print"
        variant="secondary"
        className="grow"
        onPress={() => printReport(inspection.id)}
      />
      <Button
        icon="mail-outline"
        label="Email"
        className="grow"
        onPress={() => emailReport(inspection)}
      />
    </ButtonRow>
  );
  return (
    <Screen
      title={`${INSPECTION_TYPE_LABELS[inspection.type]} report`}
      trailing={statusChip}
      footer={footer}
      isScrollable={false}>
      <View className="flex-1 gap-3 px-5 pt-1">
        {inspection.syncState === 'rejected' && <RejectionBanner />}
        <FailedUploadsBanner photoIds={listPhotoIds(inspection)} />
        <ReportPage inspection={inspection} />
      </View>
    </Screen>
  );
}
