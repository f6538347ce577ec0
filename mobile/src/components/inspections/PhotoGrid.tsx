import { formatCount, type InspectionItem } from '@doorsill/domain';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../contexts/runtimeContexts';
import { usePhotos } from '../../hooks/usePhotos';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';

const UPLOAD_BADGES = {
  pending: { label: 'upload pending', icon: 'time-outline', tone: 'warning' },
  uploaded: { label: 'uploaded', icon: 'checkmark', tone: 'success' },
  failed: { label: 'upload failed', icon: 'alert', tone: 'danger' },
} as const;

interface PhotoGridProps {
  inspectionId: string;
  item: InspectionItem;
  columnCount: number;
}

export function PhotoGrid({ inspectionId, item, columnCount }: PhotoGridProps) {
  const navigation = useNavigation();
  const { uploads } = useSession();
  const { getUploadState, getThumbnailUri } = usePhotos();
  const pendingCount = item.photos.filter(({ id }) => getUploadState(id) === 'pending').length;

  function renderThumbnail(photoId: string, photoIndex: number) {
    const uploadState = getUploadState(photoId);
    const { label, icon, tone } = UPLOAD_BADGES[uploadState];
    return (
      <View key={photoId} className="p-1" style={{ width: `${100 / columnCount}%` }}>
        <Touchable
          aria-label={`Photo ${photoIndex + 1}, ${label}`}
          className="aspect-square items-center justify-center overflow-hidden rounded-input bg-neutral-soft"
          onPress={() =>
            navigation.navigate('PhotoViewer', { inspectionId, itemId: item.id, photoIndex })
          }>
          <Icon name="image" size={24} color="input-border" />
          <Image
            source={getThumbnailUri(photoId)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
          <View
            className={clsx('absolute bottom-1 right-1 rounded-full p-[3px]', `bg-${tone}-soft`)}>
            <Icon name={icon} size={15} color={tone} />
          </View>
        </Touchable>
        {uploadState === 'failed' && (
          <TextButton label="Retry" onPress={() => uploads.retryUpload(photoId)} />
        )}
      </View>
    );
  }

  if (item.photos.length === 0) return null;
  return (
    <View className="gap-2">
      <View className="-m-1 flex-row flex-wrap">
        {item.photos.map(({ id }, index) => renderThumbnail(id, index))}
      </View>
      {pendingCount > 0 && (
        <Text variant="caption" color="muted">
          {formatCount(pendingCount, 'upload')} pending
        </Text>
      )}
    </View>
  );
}
