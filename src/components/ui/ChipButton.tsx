import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme';
import { Touchable } from './Touchable';

/** Gives the `Chip` inside it a full-size touch target. */
export function ChipButton(props: Omit<ComponentProps<typeof Touchable>, 'style'>) {
  return <Touchable {...props} style={styles.target} />;
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
});
