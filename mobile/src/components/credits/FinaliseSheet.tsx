import { formatCount } from '@doorsill/domain';
import { useEffect, useState } from 'react';

import { useSession } from '../../contexts/runtimeContexts';
import type { CloseSheet } from '../../contexts/SheetProvider';
import { useAction } from '../../hooks/useAction';
import { useAgreementIssues } from '../../hooks/useAgreementIssues';
import { useBalance, useHasFreeCredit } from '../../hooks/useCredits';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { FinaliseOutcome, FinalisePreview } from '../../services/credits/finaliseService';
import { Banner } from '../common/Banner';
import { Button, ButtonRow } from '../common/Button';
import { Row } from '../common/Row';
import { Sheet } from '../sheets/Sheet';
import { LockedValues } from './LockedValues';

interface FinaliseSheetProps {
  initialPreview: FinalisePreview;
  onClose: CloseSheet<FinaliseOutcome>;
}

export function FinaliseSheet({ initialPreview, onClose }: FinaliseSheetProps) {
  const { finalisation } = useSession();
  // A background sync does not change the preview, so a tap confirms what the user has read.
  const [preview, setPreview] = useState(initialPreview);
  const { lease, agreement } = preview;
  const issues = useAgreementIssues(lease, agreement);
  const [firstIssue] = issues;
  const remainingBalance = Math.max(0, useBalance() - 1);
  const hasFreeCredit = useHasFreeCredit();
  const hasEnded = lease.endDate < useToday();

  // Covers a request whose response was lost, and whose result arrives with the next sync.
  const isFinalised = !!useRecord('leases', lease.id)?.finalisedAt;
  useEffect(() => {
    if (isFinalised) onClose('finalised');
  }, [isFinalised, onClose]);

  const { runAction: confirmFinalise, isRunning } = useAction(async () => {
    const step = await finalisation.finaliseLease(preview);
    if (step.status === 'needsConfirmation') setPreview(step.preview);
    else onClose(step.status);
  });

  // Closing the sheet would not cancel the request, so it stays open until the result is known.
  function dismissSheet(): void {
    if (!isRunning) onClose();
  }

  function openFirstIssue(): void {
    onClose();
    firstIssue?.openField();
  }

  const footer = (
    <>
      <Row
        icon="ticket-outline"
        tone="success"
        title={hasFreeCredit ? 'Uses your free credit' : 'Uses 1 credit'}
        subtitle={`Balance afterwards: ${formatCount(remainingBalance, 'credit')}`}
      />
      <ButtonRow>
        {firstIssue && (
          <Button
            label={firstIssue.actionLabel}
            className="w-full"
            disabled={isRunning}
            onPress={openFirstIssue}
          />
        )}
        <Button
          label="Not yet"
          variant="secondary"
          className="grow"
          disabled={isRunning}
          onPress={dismissSheet}
        />
        <Button
          label={firstIssue ? 'Finalise anyway' : 'Finalise lease'}
          variant={firstIssue ? 'secondary' : 'primary'}
          className="grow"
          isBusy={isRunning}
          onPress={confirmFinalise}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet title="Finalise this lease?" onClose={dismissSheet} footer={footer}>
      {preview !== initialPreview && (
        <Banner
          tone="primary"
          icon="sync"
          title="This lease has just changed"
          detail="Another phone edited it, its property or its template. No credit was used. Check it again."
        />
      )}
      {hasEnded && <Banner tone="warning" title="The end date has already passed" />}
      {firstIssue && (
        <Banner
          tone="warning"
          title={issues.map(({ message }) => message).join('\n')}
          detail={
            agreement.missingValues.length > 0
              ? 'Missing values print as blanks to fill in by pen.'
              : 'An unknown placeholder prints as it is written.'
          }
        />
      )}
      <LockedValues preview={preview} />
      <Row
        icon="lock-closed-outline"
        tone="neutral"
        title="The agreement will be locked"
        subtitle="Contacts and the reminder stay editable"
      />
    </Sheet>
  );
}
