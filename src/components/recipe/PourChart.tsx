import Svg, { Path } from 'react-native-svg';

import { isPourStep, type Recipe } from '../../domain/recipe';
import { listScheduledSteps } from '../../domain/schedule';
import { useAppTheme } from '../../theme';

const POUR_STROKE_WIDTH = 3.5;
const INSET = POUR_STROKE_WIDTH / 2;

/** The weight on the scale over time, with the pours emphasized. */
export function PourChart({
  recipe,
  width,
  height,
}: {
  recipe: Recipe;
  width: number;
  height: number;
}) {
  const { colors } = useAppTheme();
  const steps = listScheduledSteps(recipe);
  const totalMs = recipe.totalSec * 1000;

  function getPoint(elapsedMs: number, weightG: number): string {
    const x = INSET + (elapsedMs / totalMs) * (width - 2 * INSET);
    const y = height - INSET - (weightG / recipe.waterG) * (height - 2 * INSET);
    return `${x} ${y}`;
  }

  const weightPath = `M${getPoint(0, 0)}${steps.map(step => `L${getPoint(step.endMs, step.targetG)}`).join('')}`;
  const pourPath = steps
    .filter(isPourStep)
    .map(step => `M${getPoint(step.startMs, step.startG)}L${getPoint(step.endMs, step.targetG)}`)
    .join('');

  return (
    <Svg width={width} height={height}>
      <Path d={`${weightPath}L${getPoint(totalMs, 0)}Z`} fill={colors.accent} fillOpacity={0.14} />
      <Path d={weightPath} fill="none" stroke={colors.outline} strokeWidth={1.5} />
      <Path
        d={pourPath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={POUR_STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
