import type { TFunction } from 'i18next';

import type { DraftMessages } from '../domain/brewDraftSchema';
import { parseDuration } from '../domain/durationInput';
import { FIGURE_RANGES, type FigureName } from '../domain/figureInput';
import { MAX_TAG_COUNT } from '../domain/limits';
import { hasAmbiguousSeparator } from '../domain/numberInput';
import { formatDuration, type Formatters } from './formatters';

function describeRange(name: FigureName, t: TFunction, formatters: Formatters): string {
  const range = FIGURE_RANGES[name];
  switch (name) {
    case 'doseG':
      return t('common.validation.doseRange', formatters.formatWeightRange(range));
    case 'waterG':
      return t('logBrew.validation.waterRange', formatters.formatWeightRange(range));
    case 'iceG':
      return t('logBrew.validation.iceRange', formatters.formatWeightRange(range));
    case 'tempC':
      return t('logBrew.validation.tempRange', {
        min: formatters.formatTempValue(range.min),
        max: formatters.formatTemp(range.max),
      });
    case 'totalSec':
      return t('logBrew.validation.timeRange', {
        min: formatDuration(range.min),
        max: formatDuration(range.max),
      });
  }
}

/** Null where the range message is the best explanation of why `text` is invalid. */
function describeSyntaxError(name: FigureName, text: string, t: TFunction): string | null {
  if (name === 'totalSec') {
    const { error } = parseDuration(text);
    return error && t(`logBrew.validation.duration.${error}`);
  }
  if (hasAmbiguousSeparator(text)) {
    return t(`logBrew.validation.separator.${text.includes(',') ? 'comma' : 'period'}`);
  }
  return null;
}

export function createDraftMessages(t: TFunction, formatters: Formatters): DraftMessages {
  return {
    futureDate: t('logBrew.validation.futureDate'),
    tooManyTags: t('logBrew.validation.tagCount', { max: MAX_TAG_COUNT }),
    describeMaxLength: maxLength => t('common.validation.maxLength', { max: maxLength }),
    describeInvalidFigure(name, input) {
      const syntaxMessage = typeof input === 'string' ? describeSyntaxError(name, input, t) : null;
      return syntaxMessage ?? describeRange(name, t, formatters);
    },
  };
}
