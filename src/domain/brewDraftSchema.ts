import * as v from 'valibot';

import type { BrewDraft } from './brewDraft';
import { type BrewEntry, brewEntrySchema } from './brewEntry';
import {
  type DisplayUnits,
  type FigureInput,
  type FigureName,
  isFigureEmpty,
  readFigure,
} from './figureInput';
import {
  MAX_BEAN_NAME_LENGTH,
  MAX_GRIND_SETTING_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from './limits';
import { isTagTooLong } from './tagInput';

/** The translated messages of the schema's issues. */
export interface DraftMessages {
  futureDate: string;
  tooManyTags: string;
  describeMaxLength(maxLength: number): string;
  describeInvalidFigure(name: FigureName, input: FigureInput): string;
}

interface DraftSchemaOptions {
  initialDraft: BrewDraft;
  today: string;
  units: DisplayUnits;
  messages: DraftMessages;
}

function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** Validates a `BrewDraft` and converts it to stored units. An unedited field keeps its value. */
export function createDraftSchema({ initialDraft, today, units, messages }: DraftSchemaOptions) {
  function createFigureSchema(name: FigureName, presence: 'required' | 'optional') {
    return v.pipe(
      v.union([v.string(), v.number(), v.null()]),
      v.check(
        input =>
          isFigureEmpty(input) ? presence === 'optional' : readFigure(name, input, units) !== null,
        issue => messages.describeInvalidFigure(name, issue.input),
      ),
      v.transform(input => readFigure(name, input, units)),
    );
  }

  function createFreeTextSchema(name: 'beanName' | 'grindSetting' | 'notes', maxLength: number) {
    return v.pipe(
      v.string(),
      v.transform(text => (text === initialDraft[name] ? text : cleanText(text))),
      v.maxLength(maxLength, messages.describeMaxLength(maxLength)),
    );
  }

  return v.object({
    ...brewEntrySchema.entries,
    date: v.pipe(
      brewEntrySchema.entries.date,
      // After travel westward, an unedited date can be later than `today`.
      v.check(date => date <= today || date === initialDraft.date, messages.futureDate),
    ),
    doseG: createFigureSchema('doseG', 'required'),
    waterG: createFigureSchema('waterG', 'required'),
    iceG: createFigureSchema('iceG', 'optional'),
    tempC: createFigureSchema('tempC', 'optional'),
    totalSec: createFigureSchema('totalSec', 'optional'),
    beanName: createFreeTextSchema('beanName', MAX_BEAN_NAME_LENGTH),
    grindSetting: createFreeTextSchema('grindSetting', MAX_GRIND_SETTING_LENGTH),
    notes: createFreeTextSchema('notes', MAX_NOTES_LENGTH),
    tags: v.pipe(v.array(v.string()), v.maxLength(MAX_TAG_COUNT, messages.tooManyTags)),
    tagText: v.pipe(
      v.string(),
      v.check(text => !isTagTooLong(text), messages.describeMaxLength(MAX_TAG_LENGTH)),
    ),
  });
}

export type ValidDraft = v.InferOutput<ReturnType<typeof createDraftSchema>>;

/** `validDraft` is the schema's output for `draft`. */
export function buildEntry(draft: BrewDraft, validDraft: ValidDraft, nowMs: number): BrewEntry {
  const isTimeEdited = typeof draft.totalSec === 'string';
  return v.parse(brewEntrySchema, {
    ...validDraft,
    isTimeMeasured: isTimeEdited ? validDraft.totalSec !== null : draft.isTimeMeasured,
    updatedAt: new Date(nowMs).toISOString(),
  });
}
