import { type PropsWithChildren, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getMonthIndex, shiftMonth } from '../../../domain/calendar';
import { useMonthSwipe } from './useMonthSwipe';

interface PageProps {
  monthIndex: number;
  position: SharedValue<number>;
  width: number;
  isCurrent: boolean;
}

function Page({ monthIndex, position, width, isCurrent, children }: PropsWithChildren<PageProps>) {
  // A new adjacent page renders in the background, so that it does not delay the slide.
  const isContentRendered = useDeferredValue(true, isCurrent);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (monthIndex - position.get()) * width }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.adjacentPage, slideStyle]}>
      {(isCurrent || isContentRendered) && children}
    </Animated.View>
  );
}

interface MonthPagerProps {
  month: string;
  hasNextMonth: boolean;
  onPage(monthOffset: number): void;
  renderMonth(month: string): ReactNode;
}

/** Shows `month`, which sets the height, between the adjacent months that a swipe reveals. */
export function MonthPager({ month, hasNextMonth, onPage, renderMonth }: MonthPagerProps) {
  const [pageWidth, setPageWidth] = useState(0);
  const monthIndex = getMonthIndex(month);
  const { gesture, position } = useMonthSwipe({ monthIndex, pageWidth, hasNextMonth, onPage });
  // Until the width is known, the adjacent pages would cover the current one.
  const monthOffsets = pageWidth === 0 ? [0] : [-1, 0, 1];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.pager} onLayout={event => setPageWidth(event.nativeEvent.layout.width)}>
        {monthOffsets.map(monthOffset => (
          <Page
            key={monthIndex + monthOffset}
            monthIndex={monthIndex + monthOffset}
            position={position}
            width={pageWidth}
            isCurrent={monthOffset === 0}
          >
            {renderMonth(shiftMonth(month, monthOffset))}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  adjacentPage: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
