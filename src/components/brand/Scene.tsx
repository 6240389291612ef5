import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ThemeName } from '@/domain/settings';
import { SCENES } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeContext';

interface SceneProps {
  /** Defaults to the current theme. */
  themeName?: ThemeName;
  /** The edge that stays visible when the view is narrower than the scene. */
  anchor?: 'left' | 'right';
  style: StyleProp<ViewStyle>;
}

/** A theme's illustration. Its subject is on the right, and its bottom fades to the background. */
export function Scene({ themeName, anchor = 'right', style }: SceneProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={style}>
      <Image
        source={SCENES[themeName ?? theme.name][theme.scheme]}
        accessibilityLabel=""
        contentPosition={`bottom ${anchor}`}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
