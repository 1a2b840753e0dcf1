import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { indexBeanNames, suggestBeanNames } from '../../../domain/beanSuggestions';
import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { useDeferredEntries } from '../../../hooks/useDeferredEntries';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { Chip } from '../../ui/Chip';
import { ChipButton } from '../../ui/ChipButton';
import { FreeTextField } from './FreeTextField';

/** Offers the journal's beans from the start of an edit until the user picks one or confirms. */
export function BeanField() {
  const { t } = useTranslation();
  const { control, setValue } = useBrewFormContext();
  const beanName = useWatch({ control, name: 'beanName' });
  const entries = useDeferredEntries();
  const namesByKey = useMemo(() => indexBeanNames(entries), [entries]);
  const [isEditing, setIsEditing] = useState(false);
  const suggestions = isEditing ? suggestBeanNames(namesByKey, beanName) : [];

  function selectSuggestion(name: string): void {
    setValue('beanName', name, USER_EDIT);
    setIsEditing(false);
    Keyboard.dismiss();
  }

  return (
    <View>
      <View onFocus={() => setIsEditing(true)}>
        <FreeTextField
          name="beanName"
          label={t('logBrew.beans.label')}
          placeholder={t('logBrew.beans.placeholder')}
          autoCorrect={false}
          enterKeyHint="done"
          onChange={() => setIsEditing(true)}
          onSubmitEditing={() => setIsEditing(false)}
        />
      </View>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(name => (
            <ChipButton
              key={name}
              label={t('logBrew.beans.suggestion', { name })}
              onPress={() => selectSuggestion(name)}
            >
              <Chip label={name} icon={History} isFilled={false} />
            </ChipButton>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginTop: SPACING.xs, marginHorizontal: -SCREEN_MARGIN },
  suggestions: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
