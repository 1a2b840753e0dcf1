import { generateJournal } from '../../dev/sampleJournal';
import { TODAY } from '../../test/fixtures/clock';

export const SAMPLE_ENTRIES = generateJournal(60, TODAY);

export const CONE_RECIPE_ID = 'cone-hoffmann-one-cup';
export const ICED_RECIPE_ID = 'carafe-counter-culture-iced';
/** Moves the switch three times and lowers the water temperature. */
export const SWITCH_RECIPE_ID = 'switch-kasuya-new-hybrid';
