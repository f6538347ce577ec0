import {
  type Agreement,
  buildAgreement,
  DEFAULT_TEMPLATE,
  type ExpectedVersions,
  type Lease,
} from '@doorsill/domain';

import { findView } from '../../stores/recordViews';
import { postFinalise } from '../api/creditsApi';
import { getErrorCode } from '../errors';
import type { SessionContext } from '../session/sessionContext';
import type { SyncService } from '../sync/syncService';

/** What the confirmation sheet shows, with the record versions that it was built from. */
export interface FinalisePreview {
  lease: Lease;
  agreement: Agreement;
  templateName: string;
  expectedVersions: ExpectedVersions;
}

export type FinaliseOutcome = 'finalised' | 'noCredits' | 'unsynced' | 'deleted';

export type FinaliseStep =
  { status: 'needsConfirmation'; preview: FinalisePreview } | { status: FinaliseOutcome };

export function createFinaliseService(context: SessionContext, sync: SyncService) {
  const { http, recordStore, userStore } = context;

  /** Syncs, and returns what the user has to confirm or why there is nothing to confirm. */
  async function prepareFinalise(leaseId: string): Promise<FinaliseStep> {
    await sync.syncNow();
    const state = recordStore.getState();
    const lease = findView(state, 'leases', leaseId);
    if (!lease) return { status: 'deleted' };
    const property = findView(state, 'properties', lease.propertyId);
    const template = findView(state, 'templates', lease.templateId);

    if (lease.syncState !== 'synced') return { status: 'unsynced' };
    if (lease.finalisedAt) return { status: 'finalised' };
    if (property?.syncState !== 'synced') return { status: 'unsynced' };
    if (template && template.syncState !== 'synced') return { status: 'unsynced' };
    if (userStore.getState().credits === 0) return { status: 'noCredits' };

    const preview: FinalisePreview = {
      lease,
      agreement: buildAgreement(lease, property, template),
      templateName: (template ?? DEFAULT_TEMPLATE).name,
      expectedVersions: {
        lease: lease.version,
        property: property.version,
        template: template?.version ?? null,
      },
    };
    return { status: 'needsConfirmation', preview };
  }

  /** Spends the credit. If a record changed since `preview`, returns a new preview instead. */
  async function finaliseLease({
    lease,
    expectedVersions,
  }: FinalisePreview): Promise<FinaliseStep> {
    try {
      await sync.runExclusively(async () => {
        const response = await postFinalise(http, lease.id, expectedVersions);
        userStore.setState({ credits: response.credits });
        await recordStore.updateEntry('leases', lease.id, () => ({ server: response.lease }));
      });
      return { status: 'finalised' };
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'version_conflict' || code === 'record_deleted' || code === 'not_found') {
        return await prepareFinalise(lease.id);
      }
      if (code !== 'no_credits') throw error;
      userStore.setState({ credits: 0 });
      return { status: 'noCredits' };
    } finally {
      // Pulls the new credit transaction, or the result of a request whose response was lost.
      sync.syncInBackground();
    }
  }

  return { prepareFinalise, finaliseLease };
}
