import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorRole, RADII, SPACING, useAppTheme } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  color?: ColorRole;
  shape?: keyof typeof shapeStyles;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useCardStyle({
  color = 'surfaceContainer',
  shape = 'card',
  style,
}: CardProps): StyleProp<ViewStyle> {
  return [shapeStyles[shape], { backgroundColor: useAppTheme().colors[color] }, style];
}

export function Card(props: CardProps) {
  return <View style={useCardStyle(props)}>{props.children}</View>;
}

export function PressableCard(props: CardProps & { label: string; onPress(): void }) {
  return (
    <Touchable label={props.label} onPress={() => props.onPress()} style={useCardStyle(props)}>
      {props.children}
    </Touchable>
  );
}

const shapeStyles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.card },
  tile: { padding: SPACING.md, borderRadius: RADII.tile },
  hero: { padding: SPACING.xl, borderRadius: RADII.hero },
});
