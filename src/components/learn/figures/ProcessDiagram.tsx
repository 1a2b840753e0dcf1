import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHERRY_LAYERS, PROCESSES } from '../../../content/learn/figures';
import { ICON_SIZES, SPACING } from '../../../theme';
import { CHERRY_LAYER_COLORS, CherryCrossSection } from '../../artwork/learn/Cherry';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Legend } from './Legend';

const CHERRY_SIZE = 76;

function ProcessRow({ id, outerLayer, dryingDays }: (typeof PROCESSES)[number]) {
  const { t } = useTranslation();
  const name = t(`learn.figures.processes.${id}.name`);
  const steps = t(`learn.figures.processes.${id}.steps`);
  const description = t('learn.figures.processes.description', { name, steps, ...dryingDays });
  return (
    <View accessible role="img" aria-label={description} style={styles.process}>
      <View style={styles.cherry}>
        <CherryCrossSection outerLayer={outerLayer} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {steps}
        </AppText>
        <View style={styles.dryingTime}>
          <Icon icon={Sun} size={ICON_SIZES.small} color="accent" />
          <AppText variant="secondaryStrong" color="accent" style={styles.text}>
            {t('learn.figures.dayRange', dryingDays)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function ProcessDiagram() {
  const { t } = useTranslation();
  const legendItems = CHERRY_LAYERS.map(layer => ({
    label: t(`learn.figures.cherryLayers.${layer}`),
    color: CHERRY_LAYER_COLORS[layer],
  }));
  return (
    <View style={styles.diagram}>
      {PROCESSES.map(process => (
        <ProcessRow key={process.id} {...process} />
      ))}
      <Legend items={legendItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.md },
  process: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  cherry: { width: CHERRY_SIZE },
  text: { flex: 1 },
  dryingTime: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xxs,
  },
});
