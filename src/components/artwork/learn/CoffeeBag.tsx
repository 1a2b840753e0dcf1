import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SPACING } from '../../../theme';

const MAX_WIDTH = 264;
const SEAL_CLEARANCE = 64;

/** A paper bag that stretches to fit `children`, its label. */
export function CoffeeBag({ children }: PropsWithChildren) {
  return (
    <View style={styles.bag}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 260 340" preserveAspectRatio="none">
          <Path
            d="M14 0h232q4 0 4 4v36l10 284q0 16-16 16H16q-16 0-16-16L10 40V4q0-4 4-4Z"
            fill="#C8996A"
          />
          <Path d="M14 0h232q4 0 4 4v20H10V4q0-4 4-4Z" fill="#B58558" />
          <Path d="M10 7h240M10 12h240M10 17h240M10 40h240" stroke="#00000022" strokeWidth={1.5} />
          <Path d="M250 40l10 284q0 16-16 16h-14q20-120 20-300Z" fill="#00000014" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bag: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingTop: SEAL_CLEARANCE,
    paddingBottom: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
  },
});
