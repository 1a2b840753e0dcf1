import { useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import { type AnchorName, AnchorsContext } from './useErrorScroll';

/** The view to which Save scrolls when the field `name` is the first invalid one. */
export function FieldAnchor({ name, ...viewProps }: ViewProps & { name: AnchorName }) {
  const anchors = useContext(AnchorsContext);
  return <View ref={view => void anchors.set(name, view)} collapsable={false} {...viewProps} />;
}
