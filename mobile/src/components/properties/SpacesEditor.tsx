import { formatCount, LIMITS, type Space, spaceLabelSchema } from '@doorsill/domain';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { useRuntime } from '../../contexts/runtimeContexts';
import { useOpenSheet } from '../../contexts/SheetProvider';
import type { PropertyForm } from '../../forms/propertyForm';
import { useAfterOpening } from '../../hooks/useAfterOpening';
import { useDialogs } from '../../hooks/useDialogs';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ReorderControls } from '../forms/ReorderControls';
import { TextSheet } from '../sheets/TextSheet';
import { AddSpacesSheet, type NewSpaces } from './AddSpacesSheet';
import { SPACE_KIND_ICONS } from './icons';

interface SpacesEditorProps {
  form: PropertyForm;
  /** Opens "Add spaces" as soon as the screen is open. */
  startsWithSheet: boolean;
}

export function SpacesEditor({ form, startsWithSheet }: SpacesEditorProps) {
  const { random } = useRuntime().services;
  const openSheet = useOpenSheet();
  const { askConfirmation } = useDialogs();
  // keyName keeps react-hook-form from replacing each space's own id.
  const {
    fields: spaces,
    append,
    update,
    move,
    remove,
  } = useFieldArray({
    control: form.control,
    name: 'spaces',
    keyName: 'fieldKey',
  });

  async function addSpaces(): Promise<void> {
    const existingLabels = spaces.map(({ label }) => label);
    const newSpaces = await openSheet<NewSpaces>((close) => (
      <AddSpacesSheet existingLabels={existingLabels} onClose={close} />
    ));
    if (!newSpaces) return;
    append(
      newSpaces.labels.map((label) => ({ id: random.createUuid(), label, kind: newSpaces.kind }))
    );
  }

  function renameSpace({ id, kind, label }: Omit<Space, 'order'>, index: number) {
    return openSheet((close) => (
      <TextSheet
        title="Rename space"
        label="Label"
        initialText={label}
        schema={spaceLabelSchema}
        onSave={(newLabel) => update(index, { id, kind, label: newLabel })}
        onClose={close}
      />
    ));
  }

  async function deleteSpace(label: string, index: number): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${label}?`,
      message: 'Inspections that you have already started keep it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) remove(index);
  }

  useAfterOpening(() => {
    if (startsWithSheet) void addSpaces();
  });

  const isFull = spaces.length >= LIMITS.spaceCount;
  return (
    <>
      <SectionHeading title="Spaces">
        {spaces.length > 0 && <Text color="muted">{formatCount(spaces.length, 'space')}</Text>}
      </SectionHeading>
      {spaces.length === 0 ? (
        <Text color="muted" className="-mt-1.5">
          Add each room or area. Inspections go through them in this order.
        </Text>
      ) : (
        <RowCard>
          {spaces.map((space, index) => (
            <View key={space.id} className="flex-row items-center py-1">
              <Touchable
                aria-label={`Rename ${space.label}`}
                className="min-h-11 flex-1 flex-row items-center gap-3"
                onPress={() => renameSpace(space, index)}>
                <Icon name={SPACE_KIND_ICONS[space.kind]} color="primary" />
                <Text weight="semibold" className="flex-1">
                  {space.label}
                </Text>
              </Touchable>
              <ReorderControls
                name={space.label}
                index={index}
                count={spaces.length}
                onMove={move}
                onDelete={() => deleteSpace(space.label, index)}
              />
            </View>
          ))}
        </RowCard>
      )}
      <Button
        icon={isFull ? undefined : 'add'}
        label={isFull ? `${LIMITS.spaceCount} spaces is the limit` : 'Add spaces'}
        variant="secondary"
        isCompact
        disabled={isFull}
        onPress={addSpaces}
      />
    </>
  );
}
