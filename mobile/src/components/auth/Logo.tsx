import { LOGO } from '@doorsill/domain';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

export function Logo() {
  const { size, house, sill } = LOGO;
  return (
    <View aria-hidden className="rounded-[20px] bg-on-header">
      <Svg width={72} height={72} viewBox={`0 0 ${size} ${size}`}>
        <Path
          d={house.path}
          fill={house.color}
          stroke={house.color}
          strokeWidth={house.strokeWidth}
          strokeLinejoin="round"
        />
        <Path d={sill.path} fill={sill.color} />
      </Svg>
    </View>
  );
}
