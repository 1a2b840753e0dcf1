import { type PropsWithChildren, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { type AppTheme, RADII, SCREEN_MARGIN, SPACING, useThemedStyles } from '../../theme';
import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { type Outcome, OutcomeBadge } from './OutcomeBadge';
import { useBottomInset } from './useContentInsets';

const MAX_WIDTH = 480;
const SLIDE_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  /** Marks a sheet that reports a result. */
  outcome?: Outcome;
  /** Called for a tap outside the sheet, for Android's back button and when the screen is left. */
  onClose(): void;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal at a time, so change the
 * content of an open sheet instead of replacing it with another.
 */
export function Sheet({ title, outcome, onClose, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const bottomInset = useBottomInset();
  const [isShown, setIsShown] = useState(false);
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  // Presenting the modal would interrupt an earlier announcement.
  useAnnouncement(isShown ? title : null);

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  useCloseOnBlur(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <View style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          // VoiceOver would otherwise tap the center, which a tall sheet covers.
          onAccessibilityTap={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sheet, slideStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottomInset + SPACING.sm }]}
          >
            {outcome && <OutcomeBadge outcome={outcome} />}
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    sheet: {
      width: '100%',
      maxWidth: MAX_WIDTH,
      maxHeight: '88%',
      overflow: 'hidden',
      // Separates the sheet from the scrim in the dark theme.
      borderTopWidth: 1,
      borderColor: colors.track,
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.background,
    },
    content: { gap: SPACING.md, paddingTop: SPACING.xxl, paddingHorizontal: SCREEN_MARGIN },
  });
