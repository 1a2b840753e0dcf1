import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, BUTTON_HEIGHT, RADII, SPACING, useThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionListProps<Value> {
  /** What a screen reader says for the group. */
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function OptionList<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={title} style={styles.list}>
      {options.map(({ value, label, description }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <View style={styles.text}>
              <AppText variant="bodyStrong">{label}</AppText>
              {description !== undefined && (
                <AppText
                  variant="secondary"
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                >
                  {description}
                </AppText>
              )}
            </View>
            {isSelected && <Icon icon={Check} color="onPrimaryContainer" />}
          </Touchable>
        );
      })}
    </View>
  );
}

/** A single choice. Selecting an option also closes the sheet. */
export function OptionSheet<Value>({
  title,
  onClose,
  onSelect,
  ...listProps
}: SheetProps & OptionListProps<Value>) {
  function selectOption(value: Value) {
    onSelect(value);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} title={title} onSelect={selectOption} />
    </Sheet>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    list: { gap: SPACING.sm },
    option: {
      minHeight: BUTTON_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceContainer,
    },
    selectedOption: { backgroundColor: colors.primaryContainer },
    text: { flex: 1 },
  });
