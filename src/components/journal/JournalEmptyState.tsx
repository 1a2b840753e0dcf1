import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

export function JournalEmptyState(props: Omit<EmptyStateProps, 'renderArtwork'>) {
  return (
    <EmptyState
      renderArtwork={size => <BrewerArtwork brewerId="wave" size={size} fillLevel={0} isDripping />}
      {...props}
    />
  );
}
