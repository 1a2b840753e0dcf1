import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

interface DrawingProps {
  viewBoxWidth: number;
  viewBoxHeight?: number;
  /** What a screen reader says. A drawing without it is decorative. */
  label?: string;
}

/** An SVG canvas that fills its parent's width and keeps the proportions of its view box. */
export function Drawing({
  viewBoxWidth,
  viewBoxHeight = viewBoxWidth,
  label,
  children,
}: PropsWithChildren<DrawingProps>) {
  const isDecorative = label === undefined;
  return (
    <View
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={label}
      style={{ width: '100%', aspectRatio: viewBoxWidth / viewBoxHeight }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
