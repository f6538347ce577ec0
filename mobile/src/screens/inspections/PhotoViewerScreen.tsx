import { formatPhotoTime, INSPECTION_TYPE_LABELS } from '@doorsill/domain';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../components/common/IconButton';
import { Text } from '../../components/common/Text';
import { ZoomablePhoto } from '../../components/inspections/ZoomablePhoto';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { useSession } from '../../contexts/runtimeContexts';
import { useDialogs } from '../../hooks/useDialogs';
import { usePhotos } from '../../hooks/usePhotos';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

const BUTTON_PROPS = { color: 'on-header', size: 24 } as const;

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { inspectionId, itemId, photoIndex } = route.params;
  const { inspections } = useSession();
  const { askConfirmation } = useDialogs();
  const { getFullSizeUri, getThumbnailUri } = usePhotos();
  const inspection = useRecord('inspections', inspectionId);
  const item = inspection?.items.find(({ id }) => id === itemId);
  const photo = item?.photos[photoIndex];
  if (!inspection || !item || !photo) return <DeletedRecordScreen recordName="photo" />;

  const canStep = (step: number) => item.photos[photoIndex + step] !== undefined;
  const position = `Photo ${photoIndex + 1} of ${item.photos.length}`;

  function stepPhoto(step: number): void {
    if (canStep(step)) navigation.setParams({ photoIndex: photoIndex + step });
  }

  async function removePhoto(photoId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Remove this photo?',
      message: "It is removed from the inspection. This can't be undone.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await inspections.removePhoto({ inspectionId, itemId }, photoId);
  }

  return (
    <SafeAreaView className="flex-1 bg-viewer">
      <StatusBar style="light" />
      <View className="flex-row items-center gap-1 p-2">
        <IconButton
          icon="close"
          label="Close"
          onPress={() => navigation.goBack()}
          {...BUTTON_PROPS}
        />
        <Text variant="subheading" color="on-header" role="heading" className="flex-1">
          {item.spaceLabel} · {INSPECTION_TYPE_LABELS[inspection.type]}
        </Text>
        {inspection.status === 'draft' && (
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            onPress={() => removePhoto(photo.id)}
            {...BUTTON_PROPS}
          />
        )}
      </View>
      <ZoomablePhoto
        key={photo.id}
        label={`${item.spaceLabel}, ${position}`}
        uri={getFullSizeUri(photo.id)}
        thumbnailUri={getThumbnailUri(photo.id)}
        onSwipe={stepPhoto}
      />
      <View className="flex-row items-center px-2 py-3">
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          disabled={!canStep(-1)}
          onPress={() => stepPhoto(-1)}
          {...BUTTON_PROPS}
        />
        <View className="flex-1 items-center">
          <Text weight="semibold" color="on-header" className="text-center">
            {formatPhotoTime(photo)}
          </Text>
          <Text variant="caption" color="on-header">
            {position}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          disabled={!canStep(1)}
          onPress={() => stepPhoto(1)}
          {...BUTTON_PROPS}
        />
      </View>
    </SafeAreaView>
  );
}
