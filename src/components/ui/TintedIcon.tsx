import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';

interface TintedIconProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function TintedIcon({ icon, tone = 'accent' }: TintedIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} size={18} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
});
