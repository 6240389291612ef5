import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, type ImageWidgetSource } from 'react-native-android-widget';

import type { WidgetWish } from '../createWidgetContent';
import { type AndroidTheme, CENTERED } from './androidProps';
import { JarImage } from './JarImage';
import { PhotoIcon } from './PhotoIcon';

interface CoverProps {
  wish: WidgetWish;
  theme: AndroidTheme;
  width: number;
  height: number;
  borderRadius: number;
}

/** The wish's photo, a placeholder when its file is missing, or a small jar when it has none. */
export function Cover({ wish, theme, width, height, borderRadius }: CoverProps): ReactElement {
  const { photo } = wish;
  const { colors } = theme;
  const backgroundColor = photo.status === 'none' ? colors.accentTint : colors.surfaceMuted;
  // The library stretches the bitmap to imageWidth and imageHeight, so they must stay square.
  const imageSize = Math.max(width, height);
  return (
    <FlexWidget
      style={{ ...CENTERED, width, height, borderRadius, backgroundColor, overflow: 'hidden' }}
    >
      {photo.status === 'available' && (
        <ImageWidget
          // The native side loads file URIs, which the library's type omits.
          image={photo.uri as ImageWidgetSource}
          imageWidth={imageSize}
          imageHeight={imageSize}
          resizeMode="cover"
          style={{ width, height }}
        />
      )}
      {photo.status === 'missing' && <PhotoIcon size={20} color={colors.textSecondary} />}
      {photo.status === 'none' && (
        <JarImage percent={wish.percent} height={height * 0.8} theme={theme} />
      )}
    </FlexWidget>
  );
}
