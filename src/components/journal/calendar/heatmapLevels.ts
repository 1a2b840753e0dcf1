import type { ColorRole } from '../../../theme';

interface HeatmapLevel {
  container: ColorRole;
  content: ColorRole;
}

export const HIGHEST_LEVEL: HeatmapLevel = {
  container: 'heatmapLevel3',
  content: 'onHeatmapLevel3',
};

/** Indexed by brew count. The last level also covers every higher count. */
export const HEATMAP_LEVELS: HeatmapLevel[] = [
  { container: 'background', content: 'onSurfaceVariant' },
  { container: 'heatmapLevel1', content: 'onHeatmapLevel1' },
  { container: 'heatmapLevel2', content: 'onHeatmapLevel2' },
  HIGHEST_LEVEL,
];

export function getHeatmapLevel(brewCount: number): HeatmapLevel {
  return HEATMAP_LEVELS[brewCount] ?? HIGHEST_LEVEL;
}
