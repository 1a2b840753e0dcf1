import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, ICON_SIZES, RADII, SPACING, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Every state of the hero card is at least this high, so that Home does not jump between them. */
export const HERO_MIN_HEIGHT = 128;
export const HERO_ACTION_SIZE = 60;

interface HeroCardProps {
  overline: string;
  title: string;
  details: string;
  notes: string[];
  onPress(): void;
  action: { icon: LucideIcon; isIconFilled?: boolean; label: string; onPress(): void };
}

export function HeroCard({
  overline,
  title,
  details,
  notes,
  onPress,
  action,
  children,
}: PropsWithChildren<HeroCardProps>) {
  const styles = useThemedStyles(buildStyles);
  return (
    <Card shape="hero" color="primaryContainer" style={styles.card}>
      <View style={styles.row}>
        <Touchable
          label={[overline, title, details, ...notes].join(', ')}
          onPress={() => onPress()}
          style={styles.summary}
        >
          <AppText variant="overline" color="onPrimaryContainer">
            {overline}
          </AppText>
          <AppText variant="section" color="onPrimaryContainer">
            {title}
          </AppText>
          <AppText variant="secondary" color="onPrimaryContainer">
            {details}
          </AppText>
          {notes.map(note => (
            <AppText key={note} variant="secondaryStrong" color="onPrimaryContainer">
              {note}
            </AppText>
          ))}
        </Touchable>
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Icon
            icon={action.icon}
            size={ICON_SIZES.large}
            color="onPrimary"
            isFilled={action.isIconFilled}
          />
        </Touchable>
      </View>
      {children}
    </Card>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: { padding: 0 },
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xl },
    summary: {
      flex: 1,
      minHeight: HERO_MIN_HEIGHT,
      justifyContent: 'center',
      gap: SPACING.xxs,
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.sm,
      paddingVertical: SPACING.lg,
    },
    action: {
      width: HERO_ACTION_SIZE,
      height: HERO_ACTION_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });
