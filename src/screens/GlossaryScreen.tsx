import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DefinitionSheet } from '../components/learn/DefinitionSheet';
import { GlossaryList } from '../components/learn/GlossaryList';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SearchField } from '../components/ui/SearchField';
import type { GlossaryTermId } from '../content/learn/glossary';
import { SCREEN_MARGIN, SPACING } from '../theme';

export function GlossaryScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [openTermId, setOpenTermId] = useState<GlossaryTermId | null>(null);

  function openDefinition(termId: GlossaryTermId) {
    Keyboard.dismiss();
    setOpenTermId(termId);
  }

  return (
    <Screen>
      <ScreenHeader title={t('learn.glossary.title')} />
      <View style={styles.search}>
        <SearchField
          label={t('learn.glossary.searchLabel')}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <GlossaryList query={query} onSelectTerm={openDefinition} onClearQuery={() => setQuery('')} />
      {openTermId !== null && (
        <DefinitionSheet
          termId={openTermId}
          onSelectTerm={setOpenTermId}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
