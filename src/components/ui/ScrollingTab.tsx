import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Screen } from './Screen';
import { StatusBarCover } from './StatusBarCover';
import { useScrollOffset } from './useScrollOffset';

interface ScrollingTabProps {
  /** Spans the full width and starts under the status bar. */
  header: ReactNode;
  children: ReactNode;
}

export function ScrollingTab({ header, children }: ScrollingTabProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollOffset, handleScroll } = useScrollOffset();
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.scrollContent}
      >
        {header}
        <View style={styles.body}>{children}</View>
      </ScrollView>
      <StatusBarCover scrollOffset={scrollOffset} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xl,
  },
});
