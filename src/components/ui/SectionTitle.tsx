import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="section" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs } });
