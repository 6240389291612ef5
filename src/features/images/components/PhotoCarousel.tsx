import { type ReactElement, useState } from 'react';

import type { Wish } from '@/domain/model';

import { FullScreenModal } from './FullScreenModal';
import { PhotoPager } from './PhotoPager';

/** The wish's photos, cropped to the parent. A tap shows them whole. */
export function PhotoCarousel({ wish }: { wish: Wish }): ReactElement {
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
