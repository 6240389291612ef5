import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ContentColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ContentColorName;
  isFilled?: boolean;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});
