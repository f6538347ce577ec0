import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '../../contexts/runtimeContexts';
import { useDialogs } from '../../hooks/useDialogs';
import { getRejectionMessages, type RejectionChoice } from '../../services/sync/rejectionMessages';
import { getKeepMethod } from '../../services/sync/rejections';
import type { UnsyncedEntry } from '../../stores/recordState';
import { RowCard } from '../common/Card';
import { ActionRow } from '../common/Row';
import { Text } from '../common/Text';

export function RejectionCard({ entry }: { entry: UnsyncedEntry }) {
  const navigation = useNavigation();
  const { rejections, recordStore, photoStore } = useSession();
  const { askConfirmation } = useDialogs();
  const { fullSizeIds } = useStore(photoStore);
  const { title, subtitle, reason, keep, discard } = getRejectionMessages(
    useStore(recordStore),
    entry,
    fullSizeIds
  );

  function confirmLoss(question: string, choice: RejectionChoice): Promise<boolean> {
    return askConfirmation({
      title: question,
      message: `${choice.consequence} This can't be undone.`,
      confirmLabel: choice.label,
      isDestructive: true,
    });
  }

  async function keepCopy(choice: RejectionChoice): Promise<void> {
    const isLossless = getKeepMethod(entry) !== 'overwrite';
    if (isLossless || (await confirmLoss("Keep this phone's copy?", choice)))
      await rejections.keepLocalCopy(entry);
  }

  async function discardCopy(): Promise<void> {
    if (await confirmLoss("Discard this phone's copy?", discard))
      await rejections.discardLocalCopy(entry);
  }

  return (
    <RowCard>
      <View className="py-3">
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text color="danger" className="mt-1">
          {reason}
        </Text>
      </View>
      {entry.type === 'inspections' && (
        <ActionRow
          icon="print-outline"
          tone="neutral"
          title="View and print"
          subtitle="The report as it is on this phone"
          onPress={() => navigation.navigate('ReportPreview', { inspectionId: entry.id })}
        />
      )}
      {keep && (
        <ActionRow
          icon="cloud-upload-outline"
          title={keep.label}
          subtitle={keep.consequence}
          onPress={() => keepCopy(keep)}
        />
      )}
      <ActionRow
        icon="trash-outline"
        tone="danger"
        title={discard.label}
        subtitle={discard.consequence}
        onPress={discardCopy}
      />
    </RowCard>
  );
}
