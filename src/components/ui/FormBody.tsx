import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { type AppTheme, SCREEN_MARGIN, SPACING, useThemedStyles } from '../../theme';
import { useBottomInset } from './useContentInsets';

/** Keeps the focused field's border and its error message above the footer. */
const FIELD_CLEARANCE = 56;

interface FormBodyProps {
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Scrolling content above a footer. The footer and the focused field stay above the keyboard. */
export function FormBody({ footer, scrollRef, children }: FormBodyProps) {
  const styles = useThemedStyles(buildStyles);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetBehindKeyboard = bottomInset - SPACING.md;
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - insetBehindKeyboard + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insetBehindKeyboard }}>
        <View
          style={[styles.footer, { paddingBottom: bottomInset }]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
    footer: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: SCREEN_MARGIN,
      borderTopWidth: 1,
      borderTopColor: colors.track,
      backgroundColor: colors.background,
    },
  });
