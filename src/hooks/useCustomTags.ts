import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isTagTooLong, listCustomTags, resolveTag } from '../domain/tagInput';
import { PRESET_TAGS } from '../domain/tags';
import { getTagLabel } from '../i18n/entryText';
import { type BrewFormMethods, USER_EDIT } from './useBrewForm';
import { useDeferredEntries } from './useDeferredEntries';

export interface CustomTags {
  /** The journal's custom tags, most recently used first. */
  journalTags: string[];
  /** Moves `tagText` into `tags`. Text that is too long stays in its field, with its message. */
  addTypedTag(): void;
}

export function useCustomTags({ getValues, setValue }: BrewFormMethods): CustomTags {
  const { t } = useTranslation();
  const entries = useDeferredEntries();
  const journalTags = useMemo(() => listCustomTags(entries), [entries]);

  function addTypedTag(): void {
    const { tags, tagText } = getValues();
    if (tagText.trim() === '' || isTagTooLong(tagText)) {
      return;
    }
    const knownTags = [...tags, ...PRESET_TAGS, ...journalTags];
    const tag = resolveTag(tagText, knownTags, knownTag => getTagLabel(knownTag, t));
    setValue('tags', [...new Set([...tags, tag])], USER_EDIT);
    setValue('tagText', '', USER_EDIT);
  }

  return { journalTags, addTypedTag };
}
