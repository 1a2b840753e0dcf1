import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { useContentInsets } from './useContentInsets';

/** The scrolling content of a screen that has no text field and no footer. */
export function ScreenBody({
  scrollRef,
  children,
}: PropsWithChildren<{ scrollRef?: Ref<ScrollView> }>) {
  const contentInsets = useContentInsets();
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={[contentInsets, styles.content]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md } });
