import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FormState } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { BrewDraft } from '../../../domain/brewDraft';

/** The fields that can be invalid, from the top of the form down. */
const FIELD_ORDER = [
  'date',
  'tagText',
  'tags',
  'notes',
  'beanName',
  'doseG',
  'waterG',
  'iceG',
  'tempC',
  'grindSetting',
  'totalSec',
] as const;

export type AnchorName = (typeof FIELD_ORDER)[number];

/** The view of each mounted `FieldAnchor`. */
export const AnchorsContext = createContext(new Map<AnchorName, View | null>());

/** After each submit, scrolls to the topmost invalid field. */
export function useErrorScroll({ errors, submitCount }: FormState<BrewDraft>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [anchors] = useState(() => new Map<AnchorName, View | null>());

  const revealFirstError = useEffectEvent(() => {
    const name = FIELD_ORDER.find(fieldName => errors[fieldName] !== undefined);
    if (name === undefined || contentRef.current === null) {
      return;
    }
    anchors
      .get(name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  });

  // An effect, so that the measured layout includes the messages.
  useEffect(() => revealFirstError(), [submitCount]);

  return { scrollRef, contentRef, anchors };
}
