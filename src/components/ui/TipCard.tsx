import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface TipAction {
  label: string;
  onPress(): void;
}

interface TipCardProps {
  overline: string;
  title?: string;
  action?: TipAction;
  /** Text, or nested text elements. */
  children: ReactNode;
}

export function TipCard({ overline, title, action, children }: TipCardProps) {
  return (
    <Card color="tertiaryContainer" style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Lightbulb} size={ICON_SIZES.small} color="onTertiaryContainer" />
        <AppText variant="overline" color="onTertiaryContainer" style={styles.rowText}>
          {overline}
        </AppText>
      </View>
      {title !== undefined && (
        <AppText variant="cardTitle" color="onTertiaryContainer">
          {title}
        </AppText>
      )}
      <AppText variant={title === undefined ? 'body' : 'secondary'} color="onTertiaryContainer">
        {children}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={[styles.row, styles.action]}
        >
          <AppText variant="secondaryStrong" color="onTertiaryContainer" style={styles.rowText}>
            {action.label}
          </AppText>
          <Icon icon={ArrowRight} size={ICON_SIZES.small} color="onTertiaryContainer" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flexShrink: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
});
