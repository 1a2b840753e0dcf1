import type { BrewEntry } from '../src/domain/brewEntry';
import type { GrindSize } from '../src/domain/recipe';

export const BEAN_NAMES = [
  'Huila washed',
  'Guji natural',
  'Nyeri AA',
  'Tarrazú honey',
  'Huehuetenango washed',
  'Cerrado natural',
  'Yirgacheffe washed',
  'Nariño decaf',
];

export const GRIND_CLICKS: Record<GrindSize, number> = {
  fine: 16,
  mediumFine: 20,
  medium: 23,
  mediumCoarse: 26,
  coarse: 30,
};

export const TASTINGS: Pick<BrewEntry, 'rating' | 'tags' | 'notes'>[] = [
  {
    rating: 4,
    tags: ['fruity', 'sour'],
    notes:
      'Peach as it cools, a little sharp at first. The bed drained flat, so the grind is the next thing to try.',
  },
  {
    rating: 5,
    tags: ['sweet', 'floral', 'clean'],
    notes:
      'The best cup from this bag so far. Jasmine on the nose, honey in the middle and a long, clean finish.',
  },
  {
    rating: 4,
    tags: ['chocolate', 'nutty'],
    notes:
      'Milk chocolate and toasted hazelnut, with a round body. Easy to drink, and it held up well with breakfast.',
  },
  {
    rating: 3,
    tags: ['caramel', 'bitter'],
    notes:
      'Burnt sugar up front, then a bitter edge that lingers. The last pour stalled and took a while to drain.',
  },
  {
    rating: 5,
    tags: ['berry', 'sweet', 'Jammy'],
    notes:
      'Blueberry jam from the first sip. Ten days of rest made a real difference, so change nothing next time.',
  },
  {
    rating: 3,
    tags: ['citrus', 'weak'],
    notes:
      'Pleasant lemon and black tea, but thin. I overshot the last pour a little while watching the toaster.',
  },
  {
    rating: 4,
    tags: ['citrus', 'clean', 'Tea-like'],
    notes:
      'Bergamot and orange peel, light as tea. Much sweeter once it had cooled for five minutes in the cup.',
  },
  {
    rating: 2,
    tags: ['drying'],
    notes:
      'Rough and papery on the finish. I swirled too hard, and the bed looked like mud when it finally drained.',
  },
  {
    rating: 5,
    tags: ['caramel', 'fruity'],
    notes:
      'Red apple and crème brûlée, nicely balanced. Poured lower and slower than usual, with filtered water.',
  },
  {
    rating: 4,
    tags: ['spicy', 'strong'],
    notes:
      'Clove, dark plum and a syrupy body. A bit heavy for the afternoon, but a splash of water opened it up.',
  },
  {
    rating: null,
    tags: [],
    notes:
      'Straight into the travel mug and gone before the train left. Smelled great, but I never really tasted it.',
  },
];
