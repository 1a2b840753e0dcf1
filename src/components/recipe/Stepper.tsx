import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NumberRange } from '../../domain/limits';
import { stepValue } from '../../domain/numberInput';
import { IconButton } from '../ui/IconButton';

export interface StepperProps {
  /** The name of the quantity, for the labels of the two buttons. */
  field: string;
  value: number;
  increment: number;
  range: NumberRange;
  onChange(value: number): void;
}

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper({
  field,
  value,
  increment,
  range,
  onChange,
  children,
}: PropsWithChildren<StepperProps>) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="raised"
        icon={Minus}
        label={t('recipeDetail.decrease', { field })}
        isDisabled={value <= range.min}
        onPress={() => onChange(stepValue(value, -1, increment, range))}
      />
      {children}
      <IconButton
        variant="raised"
        icon={Plus}
        label={t('recipeDetail.increase', { field })}
        isDisabled={value >= range.max}
        onPress={() => onChange(stepValue(value, 1, increment, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
