import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrewEntry } from '../../../domain/brewEntry';
import { getTagLabel } from '../../../i18n/entryText';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { SectionTitle } from '../../ui/SectionTitle';

export function TastingNotes({ entry, onEdit }: { entry: BrewEntry; onEdit(): void }) {
  const { t } = useTranslation();
  const { notes, tags } = entry;
  if (notes === '' && tags.length === 0) {
    return (
      <Button
        variant="secondary"
        icon={Pencil}
        label={t('journal.detail.addNotes')}
        onPress={onEdit}
      />
    );
  }
  return (
    <>
      <SectionTitle>{t('journal.detail.notes')}</SectionTitle>
      {notes !== '' && <AppText selectable>{notes}</AppText>}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Chip key={tag} label={getTagLabel(tag, t)} isFilled />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
});
