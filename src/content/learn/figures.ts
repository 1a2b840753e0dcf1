/** Typical growing altitudes, from the lowest origin to the highest. */
export const ORIGIN_ALTITUDES = [
  { originId: 'brazil', rangeMeters: { min: 800, max: 1400 } },
  { originId: 'sumatra', rangeMeters: { min: 750, max: 1700 } },
  { originId: 'costaRica', rangeMeters: { min: 1200, max: 1900 } },
  { originId: 'colombia', rangeMeters: { min: 1200, max: 2000 } },
  { originId: 'panama', rangeMeters: { min: 1200, max: 2000 } },
  { originId: 'guatemala', rangeMeters: { min: 1300, max: 2000 } },
  { originId: 'kenya', rangeMeters: { min: 1400, max: 2000 } },
  { originId: 'ethiopia', rangeMeters: { min: 1400, max: 2200 } },
] as const;

type VarietyId =
  'typica' | 'bourbon' | 'mundoNovo' | 'caturra' | 'timorHybrid' | 'catuai' | 'catimor';

export interface Variety {
  id: VarietyId;
  /** Varieties of the previous generation: two for a cross, one for a mutation. */
  parentIds: VarietyId[];
}

export const VARIETY_GENERATIONS: Variety[][] = [
  [
    { id: 'typica', parentIds: [] },
    { id: 'bourbon', parentIds: [] },
  ],
  [
    { id: 'mundoNovo', parentIds: ['typica', 'bourbon'] },
    { id: 'caturra', parentIds: ['bourbon'] },
    { id: 'timorHybrid', parentIds: [] },
  ],
  [
    { id: 'catuai', parentIds: ['mundoNovo', 'caturra'] },
    { id: 'catimor', parentIds: ['caturra', 'timorHybrid'] },
  ],
];

/** From the outside in. */
export const CHERRY_LAYERS = ['skin', 'mucilage', 'parchment', 'seed'] as const;
export type CherryLayer = (typeof CHERRY_LAYERS)[number];

/** `outerLayer` is the outermost layer that is still on the seed while it dries. */
export const PROCESSES = [
  { id: 'washed', outerLayer: 'parchment', dryingDays: { min: 7, max: 14 } },
  { id: 'honey', outerLayer: 'mucilage', dryingDays: { min: 8, max: 28 } },
  { id: 'natural', outerLayer: 'skin', dryingDays: { min: 21, max: 42 } },
] as const;

export const SAMPLE_BAG = {
  weightG: 250,
  fields: ['roastDate', 'roast', 'process', 'altitude', 'variety'],
} as const;

export const ROAST_LEVELS = ['light', 'medium', 'dark'] as const;
export type RoastLevel = (typeof ROAST_LEVELS)[number];
export type RoastColor = 'green' | 'yellow' | RoastLevel;

export const ROAST_SCALE = [
  { color: 'green', beanTempC: 20 },
  { color: 'yellow', beanTempC: 150 },
  { color: 'light', beanTempC: 205 },
  { color: 'medium', beanTempC: 215 },
  { color: 'dark', beanTempC: 230 },
] as const;

export const ROAST_END_TEMPS_C = { light: 210, medium: 225, dark: 240 };

export const BREW_TEMP_RANGES_C = {
  light: { min: 93, max: 100 },
  medium: { min: 88, max: 96 },
  dark: { min: 83, max: 90 },
};

/** `extendedMax` is the longer rest that only some roasters advise. */
export const REST_RANGES_DAYS = {
  light: { min: 7, max: 14, extendedMax: 21 },
  medium: { min: 5, max: 10 },
  dark: { min: 2, max: 7 },
};

export const GRIND_OUTCOMES = ['tooCoarse', 'balanced', 'tooFine'] as const;
export type GrindOutcome = (typeof GRIND_OUTCOMES)[number];

export const GRIND_RANGES_MICRONS = {
  espresso: { min: 180, max: 380 },
  cone: { min: 400, max: 700 },
  wave: { min: 410, max: 930 },
  carafe: { min: 670, max: 930 },
  folding: { min: 410, max: 930 },
  switch: { min: 450, max: 825 },
  frenchPress: { min: 690, max: 1300 },
};
