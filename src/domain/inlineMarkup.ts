interface TextSpan {
  text: string;
  /** Set where the span links to a glossary term. */
  termId?: string;
}

/** Each takes a stored value, in grams or degrees Celsius. */
export interface QuantityFormatters {
  formatWeight(weightG: number): string;
  formatTemp(tempC: number): string;
  formatTempDifference(differenceC: number): string;
}

const LINK_SEPARATOR = /(\[[^[\]]+\]\(\w+\))/;
const LINK_PARTS = /^\[(.+)\]\((\w+)\)$/;

function formatQuantities(markup: string, formatters: QuantityFormatters): string {
  return markup
    .replace(/\{weight:([\d.]+)\}/g, (_, value) => formatters.formatWeight(Number(value)))
    .replace(/\{temp:([\d.]+)\}/g, (_, value) => formatters.formatTemp(Number(value)))
    .replace(/\{tempDifference:([\d.]+)\}/g, (_, value) =>
      formatters.formatTempDifference(Number(value)),
    );
}

function parseSpan(source: string): TextSpan {
  const [, linkText, termId] = LINK_PARTS.exec(source) ?? [];
  return linkText === undefined ? { text: source } : { text: linkText, termId };
}

/**
 * Parses the inline markup of articles and definitions. Anything else stays literal text.
 *
 * - `[first crack](firstCrack)` links its text to a glossary term.
 * - `{weight:15}` is a weight in grams.
 * - `{temp:93}` is a temperature and `{tempDifference:3}` a difference, in degrees Celsius.
 */
export function parseInlineMarkup(markup: string, formatters: QuantityFormatters): TextSpan[] {
  return formatQuantities(markup, formatters).split(LINK_SEPARATOR).filter(Boolean).map(parseSpan);
}
