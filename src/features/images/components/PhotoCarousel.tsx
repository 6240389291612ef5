import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Wish } from '@/domain/model';
import { createStyleHook } from '@/theme/ThemeContext';

import { FullScreenModal } from './FullScreenModal';
import { PhotoPager } from './PhotoPager';

/** The wish's photos, cropped to the parent. A tap shows them whole. */
export function PhotoCarousel({ wish }: { wish: Wish }): ReactElement {
  const styles = useStyles();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const closeViewer = (): void => setViewerIndex(null);
  return (
    <>
      <PhotoPager
        key={wish.images.join()}
        imagePaths={wish.images}
        contentFit="cover"
        onPressPhoto={setViewerIndex}
      />
      <View style={styles.statusBarScrim} />
      {viewerIndex !== null && (
        <FullScreenModal hasMedia label={wish.title} onClose={closeViewer}>
          <PhotoPager
            imagePaths={wish.images}
            initialIndex={viewerIndex}
            contentFit="contain"
            onPressPhoto={closeViewer}
          />
        </FullScreenModal>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Keeps the status bar legible over a photo of any brightness.
  statusBarScrim: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    boxShadow: `inset 0 90px 50px -40px ${colors.background}99`,
  },
}));
