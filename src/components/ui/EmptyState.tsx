import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const DISC_SIZE = 156;
const ARTWORK_SIZE = 116;
const COMPACT_ARTWORK_SIZE = 68;

export interface EmptyStateProps {
  renderArtwork(size: number): ReactNode;
  /** For a state that shares the screen with other content. */
  isCompact?: boolean;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** An empty, no-result or error state, with what to do next. */
export function EmptyState({
  renderArtwork,
  isCompact = false,
  title,
  body,
  action,
}: EmptyStateProps) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact ? (
        renderArtwork(COMPACT_ARTWORK_SIZE)
      ) : (
        <View style={[styles.disc, { backgroundColor: colors.surfaceContainer }]}>
          {renderArtwork(ARTWORK_SIZE)}
        </View>
      )}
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
  compactContainer: { paddingVertical: 0 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
  action: { maxWidth: '100%', marginTop: SPACING.sm },
});
