import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { getTagLabel } from '../../../i18n/entryText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { ChipButton } from './ChipButton';

interface TagGroupProps {
  title: string;
  tags: readonly string[];
}

/** A titled row of tags to toggle. `children` follow the last tag. */
export function TagGroup({ title, tags, children }: PropsWithChildren<TagGroupProps>) {
  const { t } = useTranslation();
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
              <Chip label={label} isFilled={isSelected} icon={isSelected ? Check : undefined} />
            </ChipButton>
          );
        })}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
