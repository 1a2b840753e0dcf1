import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { getTagLabel } from '../../../i18n/entryText';
import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';
import { Icon } from '../../ui/Icon';

const BADGE_ICON_SIZE = 12;

interface TagGroupProps {
  title: string;
  tags: readonly string[];
}

/** A titled row of tags to toggle. `children` follow the last tag. */
export function TagGroup({ title, tags, children }: PropsWithChildren<TagGroupProps>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const { control, setValue } = useBrewFormContext();
  const selectedTags = useWatch({ control, name: 'tags' });

  function toggleTag(tag: string): void {
    const otherTags = selectedTags.filter(selectedTag => selectedTag !== tag);
    setValue('tags', selectedTags.includes(tag) ? otherTags : [...otherTags, tag], USER_EDIT);
  }

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </AppText>
      <View style={styles.chips}>
        {tags.map(tag => {
          const label = getTagLabel(tag, t);
          const isSelected = selectedTags.includes(tag);
          return (
            <ChipButton
              key={tag}
              role="checkbox"
              label={label}
              aria-checked={isSelected}
              onPress={() => toggleTag(tag)}
            >
              <Chip label={label} isFilled={isSelected} />
              {isSelected && (
                <View style={styles.badge}>
                  <Icon icon={Check} size={BADGE_ICON_SIZE} color="onPrimary" />
                </View>
              )}
            </ChipButton>
          );
        })}
        {children}
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    group: { gap: SPACING.xxs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    // Outside the layout, so that selecting a tag does not move the other tags.
    badge: {
      position: 'absolute',
      top: 0,
      right: -SPACING.xs,
      padding: SPACING.xxs,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
