import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

const DEFAULT_ARTWORK_SIZE = 120;

interface JournalEmptyStateProps extends Omit<EmptyStateProps, 'artwork'> {
  artworkSize?: number;
}

export function JournalEmptyState({
  artworkSize = DEFAULT_ARTWORK_SIZE,
  ...emptyStateProps
}: JournalEmptyStateProps) {
  return (
    <EmptyState
      artwork={<BrewerArtwork brewerId="wave" size={artworkSize} fillLevel={0} isDripping />}
      {...emptyStateProps}
    />
  );
}
