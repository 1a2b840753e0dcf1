import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

export interface EmptyStateProps {
  artwork?: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** An empty, no-result or error state, with what to do next. */
export function EmptyState({ artwork, title, body, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {artwork}
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant" align="center">
        {body}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  action: { maxWidth: '100%', marginTop: SPACING.sm },
});
