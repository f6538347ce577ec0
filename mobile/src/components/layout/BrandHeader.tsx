import { ROOFLINE } from '@doorsill/domain';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { G, Path, Svg } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';

function Roofline({ height }: { height: number }) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const scale = height / ROOFLINE.height;
  const tileCount = Math.ceil(width / (ROOFLINE.width * scale));
  return (
    <View aria-hidden className="absolute bottom-0 left-0">
      <Svg width={width} height={height}>
        {Array.from({ length: tileCount }, (_, index) => (
          <G key={index} transform={`scale(${scale}) translate(${index * ROOFLINE.width}, 0)`}>
            <Path d={ROOFLINE.buildingsPath} fill={palette.roofline} />
            <Path
              d={ROOFLINE.windowsPath}
              fill={palette['on-header']}
              opacity={ROOFLINE.windowOpacity}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

interface BrandHeaderProps {
  rooflineHeight: number;
  className?: string;
}

/** The coloured header with the roofline. It extends under the status bar. */
export function BrandHeader(props: PropsWithChildren<BrandHeaderProps>) {
  const { rooflineHeight, className, children } = props;
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View className="overflow-hidden rounded-b-header bg-header" style={{ paddingTop }}>
      {isFocused && <StatusBar style="light" />}
      <Roofline height={rooflineHeight} />
      <View className={clsx('px-5', className)}>{children}</View>
    </View>
  );
}
