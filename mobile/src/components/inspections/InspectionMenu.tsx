import { formatCount, type Inspection, type InspectionItem, LIMITS } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';

import { useSession } from '../../contexts/runtimeContexts';
import { useOpenSheet } from '../../contexts/SheetProvider';
import type { Action } from '../../hooks/useAction';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useDialogs } from '../../hooks/useDialogs';
import { MenuButton } from '../common/MenuButton';
import { AddSpacesSheet, type NewSpaces } from '../properties/AddSpacesSheet';

interface InspectionMenuProps {
  inspection: Inspection;
  openItem: InspectionItem;
  onOpenIndex: (index: number) => void;
  onComplete: Action;
}

export function InspectionMenu({
  inspection,
  openItem,
  onOpenIndex,
  onComplete,
}: InspectionMenuProps) {
  const { id: inspectionId, items } = inspection;
  const navigation = useNavigation();
  const { inspections } = useSession();
  const { askConfirmation } = useDialogs();
  const openSheet = useOpenSheet();
  const deleteInspection = useDeleteRecord('inspections', inspectionId);

  async function addSpaces(): Promise<void> {
    const existingLabels = items.map(({ spaceLabel }) => spaceLabel);
    const newSpaces = await openSheet<NewSpaces>((close) => (
      <AddSpacesSheet existingLabels={existingLabels} onClose={close} />
    ));
    if (!newSpaces) return;
    await inspections.addItems(inspectionId, newSpaces.labels);
    onOpenIndex(items.length);
  }

  async function removeSpace(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Remove ${openItem.spaceLabel}?`,
      message: `Its rating, comment and ${formatCount(openItem.photos.length, 'photo')} are removed from this inspection. The property keeps the space.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await inspections.removeItem({ inspectionId, itemId: openItem.id });
  }

  const previewReport = () => navigation.navigate('ReportPreview', { inspectionId });

  return (
    <MenuButton
      title="Inspection"
      items={[
        { title: 'Complete', icon: 'checkmark', tone: 'success', value: onComplete },
        { title: 'Preview report', icon: 'document-text-outline', value: previewReport },
        items.length < LIMITS.spaceCount && { title: 'Add a space', icon: 'add', value: addSpaces },
        items.length > 1 && {
          title: `Remove ${openItem.spaceLabel}`,
          icon: 'remove',
          tone: 'neutral',
          value: removeSpace,
        },
        {
          title: 'Delete inspection',
          icon: 'trash-outline',
          tone: 'danger',
          value: deleteInspection,
        },
      ]}
    />
  );
}
