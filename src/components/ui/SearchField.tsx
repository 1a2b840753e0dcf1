import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, RADII, SPACING, TOUCH_TARGET, useThemedStyles } from '../../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** The placeholder is the field's only visible label, and it cannot wrap. */
const MAX_FONT_SCALE = 1.4;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.field}>
      <Icon icon={Search} color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        placeholderTextColor={styles.placeholder.color}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.xxs,
      paddingLeft: SPACING.lg,
      borderRadius: RADII.hero,
      backgroundColor: colors.surfaceContainerHigh,
    },
    input: { flex: 1, minHeight: TOUCH_TARGET },
    placeholder: { color: colors.onSurfaceVariant },
  });
