import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

const ARTWORK_SIZE = 112;

export function JournalEmptyState(props: Omit<EmptyStateProps, 'artwork'>) {
  return (
    <EmptyState
      artwork={<BrewerArtwork brewerId="wave" size={ARTWORK_SIZE} fillLevel={0} isDripping />}
      {...props}
    />
  );
}
