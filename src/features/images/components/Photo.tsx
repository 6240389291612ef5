import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

interface PhotoProps {
  uri: string;
  /** Omitted for a thumbnail inside a labeled control. */
  label?: string;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with the image at uri, or with a placeholder when the file is missing. */
export function Photo({ uri, label, contentFit }: PhotoProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View
        testID="missing-photo"
        style={[styles.placeholder, label !== undefined && styles.withCaption]}
      >
        <Icon icon={ImageOff} size={26} color="textSecondary" />
        {label !== undefined && (
          <Text variant="caption" color="textSecondary">
            {t('photos.missing')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      contentFit={contentFit}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      onError={() => setFailedUri(uri)}
      style={styles.image}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  image: { flex: 1 },
  // Clears the buttons that float over the top of a large photo.
  withCaption: { justifyContent: 'flex-end', paddingBottom: SPACING.xxl },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
