import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GLOSSARY_TERM_IDS } from '../content/learn/glossary';
import { sortGlossary } from '../domain/glossarySearch';
import { getGlossaryEntry, type GlossaryEntry } from '../i18n/learnText';
import { useFormatters } from './useFormatters';

/** The whole glossary, A to Z in the current language. */
export function useGlossaryEntries(): GlossaryEntry[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => {
    const entries = GLOSSARY_TERM_IDS.map(termId => getGlossaryEntry(termId, t, formatters));
    return sortGlossary(entries, formatters.languageTag);
  }, [formatters, t]);
}
