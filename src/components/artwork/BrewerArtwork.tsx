import { type ComponentType, memo } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { BrewerId } from '../../domain/recipe';
import type { BrewerDrawingProps } from './brewerParts';
import { CarafeBrewer } from './CarafeBrewer';
import { ConeBrewer } from './ConeBrewer';
import { FoldingBrewer } from './FoldingBrewer';
import { SwitchBrewer } from './SwitchBrewer';
import { WaveBrewer } from './WaveBrewer';

const DRAWINGS: Record<BrewerId, ComponentType<BrewerDrawingProps>> = {
  cone: ConeBrewer,
  wave: WaveBrewer,
  carafe: CarafeBrewer,
  folding: FoldingBrewer,
  switch: SwitchBrewer,
};

interface BrewerArtworkProps extends Partial<BrewerDrawingProps> {
  brewerId: BrewerId;
  size: number;
}

export const BrewerArtwork = memo(function BrewerArtwork({
  brewerId,
  size,
  fillLevel = 0.6,
  isDripping = fillLevel !== 0,
  ...drawingProps
}: BrewerArtworkProps) {
  const Drawing = DRAWINGS[brewerId];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <G strokeLinecap="round" strokeLinejoin="round">
          <Drawing fillLevel={fillLevel} isDripping={isDripping} {...drawingProps} />
        </G>
      </Svg>
    </View>
  );
});
