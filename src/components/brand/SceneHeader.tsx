import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

import { Scene } from './Scene';

const HEADER_HEIGHT = 120;

/** How far the scene extends below the header, behind the first control. */
const SCENE_OVERLAP = 52;

interface SceneHeaderProps {
  title: string;
  subtitle?: string;
}

/** The title of a tab over the theme's scene. It spans the full width of the screen. */
export const SceneHeader = memo(function SceneHeader({
  title,
  subtitle,
}: SceneHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <Scene anchor="left" style={styles.scene} />
      <View style={styles.texts}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {subtitle !== undefined && <Text variant="control">{subtitle}</Text>}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -SCENE_OVERLAP },
  texts: {
    minHeight: HEADER_HEIGHT,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
});
