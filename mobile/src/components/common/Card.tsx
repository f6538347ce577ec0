import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export const CARD_CLASSES = 'rounded-card border border-border bg-surface';

export function Card({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className={clsx(CARD_CLASSES, 'gap-3 p-4')}>
      {title !== undefined && (
        <Text variant="subheading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between each two of its rows. */
export function RowCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={clsx(CARD_CLASSES, 'px-4 py-1')}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
