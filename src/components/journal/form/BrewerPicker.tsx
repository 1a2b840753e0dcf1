import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BREWER_IDS, type BrewerId } from '../../../domain/recipe';
import { type AppTheme, RADII, SPACING, TOUCH_TARGET, useThemedStyles } from '../../../theme';
import { BrewerArtwork } from '../../artwork/BrewerArtwork';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

interface BrewerPickerProps {
  selectedId: BrewerId;
  onSelect(brewerId: BrewerId): void;
}

export function BrewerPicker({ selectedId, onSelect }: BrewerPickerProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return (
    <>
      <View role="radiogroup" aria-label={t('home.chooseBrewer')} style={styles.tiles}>
        {BREWER_IDS.map(brewerId => (
          <Touchable
            key={brewerId}
            role="radio"
            label={t(`brewers.${brewerId}.name`)}
            aria-checked={brewerId === selectedId}
            onPress={() => onSelect(brewerId)}
            style={[styles.tile, brewerId === selectedId && styles.selectedTile]}
          >
            <BrewerArtwork brewerId={brewerId} size={TOUCH_TARGET} />
          </Touchable>
        ))}
      </View>
      <View accessible>
        <AppText variant="cardTitle">{t(`brewers.${selectedId}.name`)}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t(`brewers.${selectedId}.models`)}
        </AppText>
      </View>
    </>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', gap: SPACING.sm },
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: SPACING.sm,
      borderWidth: 2,
      borderRadius: RADII.field,
      borderColor: colors.surfaceContainer,
      backgroundColor: colors.surfaceContainer,
    },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  });
