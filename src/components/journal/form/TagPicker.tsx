import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FAULT_TAGS, FLAVOR_TAGS } from '../../../domain/tags';
import { useBrewFormContext } from '../../../hooks/useBrewForm';
import type { CustomTags } from '../../../hooks/useCustomTags';
import { SPACING } from '../../../theme';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';
import { IconButton } from '../../ui/IconButton';
import { InlineMessage } from '../../ui/InlineMessage';
import { FieldAnchor } from './FieldAnchor';
import { FreeTextField } from './FreeTextField';
import { TagGroup } from './TagGroup';

const COLLAPSED_FLAVOR_COUNT = 6;
const MAX_JOURNAL_TAG_COUNT = 8;

function isFaultTag(tag: string): boolean {
  return FAULT_TAGS.some(faultTag => faultTag === tag);
}

export function TagPicker({ journalTags, addTypedTag }: CustomTags) {
  const { t } = useTranslation();
  const { control } = useBrewFormContext();
  const { field, fieldState } = useController({ control, name: 'tags' });
  // These stay listed when deselected, so that the tap can be undone.
  const [initialTags] = useState(field.value);
  const [isExpanded, setIsExpanded] = useState(false);
  const offeredTags = isExpanded
    ? [...FLAVOR_TAGS, ...journalTags.slice(0, MAX_JOURNAL_TAG_COUNT)]
    : FLAVOR_TAGS.slice(0, COLLAPSED_FLAVOR_COUNT);
  const listedTags = [...new Set([...offeredTags, ...initialTags, ...field.value])];

  return (
    <View style={styles.picker}>
      <TagGroup title={t('logBrew.tags.flavors')} tags={listedTags.filter(tag => !isFaultTag(tag))}>
        {!isExpanded && (
          <ChipButton label={t('logBrew.tags.moreLabel')} onPress={() => setIsExpanded(true)}>
            <Chip label={t('logBrew.tags.more')} icon={Plus} isFilled={false} />
          </ChipButton>
        )}
      </TagGroup>
      {isExpanded && (
        <View style={styles.customTag}>
          <View style={styles.customTagField}>
            <FreeTextField
              name="tagText"
              label={t('logBrew.tags.custom')}
              placeholder={t('logBrew.tags.customPlaceholder')}
              enterKeyHint="done"
              onSubmitEditing={addTypedTag}
            />
          </View>
          <View style={styles.addButton}>
            <IconButton
              icon={Plus}
              variant="tonal"
              label={t('logBrew.tags.add')}
              onPress={addTypedTag}
            />
          </View>
        </View>
      )}
      <FieldAnchor name="tags">
        <TagGroup title={t('logBrew.tags.faults')} tags={FAULT_TAGS} />
        {fieldState.error?.message !== undefined && (
          <InlineMessage>{fieldState.error.message}</InlineMessage>
        )}
      </FieldAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  customTag: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
  customTagField: { flex: 1 },
  addButton: { paddingTop: SPACING.xs },
});
