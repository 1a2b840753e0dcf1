import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_TITLE_FONT_SCALE = 1.3;

interface HeaderAction {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

interface ScreenHeaderProps {
  title?: string;
  /** Overrides the button that leaves the screen. */
  back?: Partial<HeaderAction>;
  actions?: HeaderAction[];
}

export function ScreenHeader({ title, back, actions = [] }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Equal sides keep the title centered.
  const sideStyle = [styles.side, { width: Math.max(1, actions.length) * TOUCH_TARGET }];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
          {...back}
        />
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={sideStyle}>
        {actions.map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
  },
  side: { flexDirection: 'row' },
  title: { flex: 1 },
});
