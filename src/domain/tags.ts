/** Preset tags are stored as these ids and translated. Any other tag is the user's own text. */
export const FLAVOR_TAGS = [
  'sweet',
  'fruity',
  'floral',
  'nutty',
  'chocolate',
  'caramel',
  'citrus',
  'berry',
  'spicy',
  'clean',
] as const;
export const FAULT_TAGS = ['sour', 'bitter', 'weak', 'strong', 'drying'] as const;
export const PRESET_TAGS = [...FLAVOR_TAGS, ...FAULT_TAGS] as const;

export type FaultTag = (typeof FAULT_TAGS)[number];
type PresetTag = (typeof PRESET_TAGS)[number];

export function isPresetTag(tag: string): tag is PresetTag {
  return PRESET_TAGS.some(presetTag => presetTag === tag);
}
