import { useNavigation } from '@react-navigation/native';

import { Banner } from '../common/Banner';
import { SYNC_MARKS } from './SyncMark';

export function RejectionBanner({ detail = 'Your changes are safe on this phone.' }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      title={SYNC_MARKS.rejected.label}
      detail={detail}
      action={{ label: 'Review', onPress: () => navigation.navigate('Rejections') }}
    />
  );
}
