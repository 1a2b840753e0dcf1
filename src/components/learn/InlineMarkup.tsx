import { StyleSheet, Text } from 'react-native';

import { type GlossaryTermId, isGlossaryTermId } from '../../content/learn/glossary';
import { parseInlineMarkup } from '../../domain/inlineMarkup';
import { useFormatters } from '../../hooks/useFormatters';
import { type AppTheme, FONTS, useThemedStyles } from '../../theme';

interface InlineMarkupProps {
  markup: string;
  onSelectTerm(termId: GlossaryTermId): void;
}

/** Must be nested in a text element, whose size and color it inherits. */
export function InlineMarkup({ markup, onSelectTerm }: InlineMarkupProps) {
  const formatters = useFormatters();
  const styles = useThemedStyles(buildStyles);
  return parseInlineMarkup(markup, formatters).map(({ text, termId }, index) =>
    termId !== undefined && isGlossaryTermId(termId) ? (
      <Text key={index} role="link" onPress={() => onSelectTerm(termId)} style={styles.link}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    link: {
      color: colors.accent,
      fontFamily: FONTS.semiBold,
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
    },
  });
