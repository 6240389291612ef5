import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Jar } from '@/components/brand/Jar';
import { Photo } from '@/features/images/components/Photo';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { RADII } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

interface WishThumbnailProps {
  imagePath: string | undefined;
  percent: number;
  size: number;
}

export function WishThumbnail({ imagePath, percent, size }: WishThumbnailProps): ReactElement {
  const styles = useStyles();
  const { documentFiles } = useServices();
  return (
    <View style={[styles.frame, { width: size, height: size }, !imagePath && styles.centered]}>
      {imagePath ? (
        <Photo uri={documentFiles.resolveUri(imagePath)} />
      ) : (
        <Jar percent={percent} width={size * 0.66} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.accentTint,
    pointerEvents: 'none',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
}));
