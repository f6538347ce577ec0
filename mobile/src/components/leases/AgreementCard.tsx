import type { AgreementTerm, TextSegment } from '@doorsill/domain';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { Text } from '../common/Text';

function Segment({ kind, text }: TextSegment) {
  switch (kind) {
    case 'literal':
      return text;
    case 'value':
      return <Text weight="semibold">{text}</Text>;
    case 'missing':
      return (
        <Text weight="semibold" color="warning" className="bg-warning-soft">
          [{text}]
        </Text>
      );
    case 'unknown':
      return (
        <Text weight="semibold" color="danger" className="bg-danger-soft">
          {text}
        </Text>
      );
  }
}

function renderSegments(segments: TextSegment[]) {
  return segments.map((segment, index) => <Segment key={index} {...segment} />);
}

export const AgreementCard = memo(function AgreementCard({ terms }: { terms: AgreementTerm[] }) {
  return (
    <Card>
      <View className="gap-5">
        {terms.map(({ id, title, paragraphs }, termIndex) => (
          <View key={id}>
            <Text weight="semibold" role="heading">
              {termIndex + 1}. {renderSegments(title)}
            </Text>
            <View className="gap-2">
              {paragraphs.map((segments, paragraphIndex) => (
                <Text key={paragraphIndex}>{renderSegments(segments)}</Text>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
});
