import { type CreditTxn, formatShortDate, getLocalDate } from '@doorsill/domain';
import { View } from 'react-native';

import { Row, type RowContent } from '../common/Row';
import { Text } from '../common/Text';

function describeCreditTxn({ reason, delta, description, at }: CreditTxn): RowContent {
  const date = formatShortDate(getLocalDate(new Date(at)));
  switch (reason) {
    case 'free':
      return { title: 'Free credit', subtitle: date, icon: 'gift-outline', tone: 'success' };
    case 'purchase': {
      const title = delta === 1 ? 'Single credit' : `${delta}-credit pack`;
      return { title, subtitle: date, icon: 'bag-check-outline', tone: 'success' };
    }
    case 'finalise': {
      const subtitle = `${description} · ${date}`;
      return { title: 'Lease finalised', subtitle, icon: 'document-text-outline', tone: 'neutral' };
    }
    case 'refund':
      return {
        title: 'Purchase refunded',
        subtitle: date,
        icon: 'arrow-undo-outline',
        tone: 'neutral',
      };
  }
}

export function CreditTxnRow({ creditTxn }: { creditTxn: CreditTxn }) {
  const { delta } = creditTxn;
  const amount = (
    <Text variant="subheading" color={delta > 0 ? 'success' : 'foreground'}>
      {delta > 0 ? `+${delta}` : `−${-delta}`}
    </Text>
  );
  return (
    <View accessible className="py-3">
      <Row {...describeCreditTxn(creditTxn)} trailing={amount} />
    </View>
  );
}
