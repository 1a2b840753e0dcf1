import type { TFunction } from 'i18next';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { type Variety, VARIETY_GENERATIONS } from '../../../content/learn/figures';
import {
  type AppTheme,
  ICON_SIZES,
  RADII,
  SPACING,
  useAppTheme,
  useThemedStyles,
} from '../../../theme';
import { CherrySprig } from '../../artwork/learn/Cherry';
import { Drawing } from '../../artwork/learn/Drawing';
import { FigureLabel } from './FigureLabel';

// In percent of the figure's width, so that the edges and the nodes share one scale.
const TREE_WIDTH = 100;
const COLUMN_WIDTH = TREE_WIDTH / 3;
const EDGE_HEIGHT = 14;

function getNodeCenterX(generation: Variety[], varietyId: Variety['id']): number {
  const index = generation.findIndex(variety => variety.id === varietyId);
  return TREE_WIDTH / 2 + (index - (generation.length - 1) / 2) * COLUMN_WIDTH;
}

function describeLineage({ id, parentIds }: Variety, t: TFunction): string {
  const variety = t(`learn.figures.varieties.${id}`);
  const [firstParent, secondParent] = parentIds.map(parentId =>
    t(`learn.figures.varieties.${parentId}`),
  );
  if (firstParent === undefined) {
    return variety;
  }
  return secondParent === undefined
    ? t('learn.figures.lineage.mutation', { variety, firstParent })
    : t('learn.figures.lineage.cross', { variety, firstParent, secondParent });
}

function Edges({ parents, offspring }: { parents: Variety[]; offspring: Variety[] }) {
  const { colors } = useAppTheme();
  const curves = offspring.flatMap(({ id, parentIds }) =>
    parentIds.map(parentId => {
      const startX = getNodeCenterX(parents, parentId);
      const endX = getNodeCenterX(offspring, id);
      const middleY = EDGE_HEIGHT / 2;
      return `M${startX} 0C${startX} ${middleY} ${endX} ${middleY} ${endX} ${EDGE_HEIGHT}`;
    }),
  );
  return (
    <Drawing viewBoxWidth={TREE_WIDTH} viewBoxHeight={EDGE_HEIGHT}>
      <Path d={curves.join('')} stroke={colors.primary} strokeWidth={0.6} />
    </Drawing>
  );
}

export function VarietyTree() {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return (
    <View>
      {VARIETY_GENERATIONS.map((generation, index) => {
        const parents = VARIETY_GENERATIONS[index - 1];
        return (
          <Fragment key={index}>
            {parents && <Edges parents={parents} offspring={generation} />}
            <View style={styles.generation}>
              {generation.map(variety => (
                <View key={variety.id} style={styles.column}>
                  <View
                    accessible
                    role="img"
                    aria-label={describeLineage(variety, t)}
                    style={styles.node}
                  >
                    <View style={styles.sprig}>
                      <CherrySprig />
                    </View>
                    <FigureLabel variant="secondaryStrong">
                      {t(`learn.figures.varieties.${variety.id}`)}
                    </FigureLabel>
                  </View>
                </View>
              ))}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    generation: { flexDirection: 'row', justifyContent: 'center' },
    column: { width: `${COLUMN_WIDTH}%`, paddingHorizontal: SPACING.xs },
    node: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xxs,
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.xxs,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    sprig: { width: ICON_SIZES.large },
  });
