import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useBottomInset } from '../components/ui/useContentInsets';
import { SPACING, TAB_BAR_HEIGHT, useAppTheme } from '../theme';

/** Fades out the content that scrolls behind the floating tab bar, and blocks taps on it. */
export function TabBarBackdrop() {
  const { background } = useAppTheme().colors;
  const height = useBottomInset() + TAB_BAR_HEIGHT + SPACING.sm;

  return (
    <View aria-hidden style={[styles.backdrop, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.4} stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
