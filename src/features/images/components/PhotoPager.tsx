import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { OVERLAY_COLORS } from '@/theme/palettes';

import { Photo } from './Photo';

interface PhotoPagerProps {
  imagePaths: string[];
  initialIndex?: number;
  contentFit: 'cover' | 'contain';
  onPressPhoto: (index: number) => void;
}

/** Pages through photos across the width of the window. */
export function PhotoPager({
  imagePaths,
  initialIndex = 0,
  contentFit,
  onPressPhoto,
}: PhotoPagerProps): ReactElement {
  const { t } = useLocalizer();
  const { documentFiles } = useServices();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState<number>();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.pager}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={imagePaths}
        keyExtractor={(path) => path}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        getItemLayout={(_paths, index) => ({ index, length: width, offset: width * index })}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item: path, index }) => {
          const label = t('photos.label', { position: index + 1, total: imagePaths.length });
          return (
            <Touchable
              aria-label={label}
              onPress={() => onPressPhoto(index)}
              style={{ width, height }}
            >
              <Photo uri={documentFiles.resolveUri(path)} label={label} contentFit={contentFit} />
            </Touchable>
          );
        }}
      />
      {imagePaths.length > 1 && (
        <View style={styles.dots}>
          {imagePaths.map((path, index) => (
            <View key={path} style={[styles.dot, index !== pageIndex && styles.inactiveDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  dots: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.scrim,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLORS.content },
  inactiveDot: { opacity: 0.45 },
});
