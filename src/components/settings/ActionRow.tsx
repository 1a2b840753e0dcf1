import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/storeHooks';
import { SPACING, useAppTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface ActionRowProps extends Omit<SettingsRowProps, 'hasWideControl'> {
  value?: string;
  isBusy?: boolean;
  onPress(): void;
}

/** Disabled during a journal task, whose result needs the only sheet that iOS can present. */
export function ActionRow({ value, isBusy = false, onPress, ...rowProps }: ActionRowProps) {
  const { colors } = useAppTheme();
  const hasActiveTask = useAppSelector(state => state.journal.activeTask !== null);
  const hasValue = value !== undefined;
  return (
    <Touchable
      label={hasValue ? `${rowProps.label}, ${value}` : rowProps.label}
      aria-busy={isBusy}
      disabled={hasActiveTask && !isBusy}
      onPress={isBusy ? undefined : () => onPress()}
    >
      <SettingsRow {...rowProps} hasWideControl={hasValue}>
        <View style={styles.trailing}>
          {hasValue && <AppText color="onSurfaceVariant">{value}</AppText>}
          {isBusy && <ActivityIndicator color={colors.onSurface} />}
          {!isBusy && !rowProps.isDestructive && <Icon icon={ChevronRight} />}
        </View>
      </SettingsRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
