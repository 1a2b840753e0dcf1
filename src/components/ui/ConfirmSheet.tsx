import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  body: string;
  actions: ButtonProps[];
}

export function ConfirmSheet({ body, actions, ...sheetProps }: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <AppText color="onSurfaceVariant">{body}</AppText>
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } });
