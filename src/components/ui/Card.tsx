import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { getRaisedStyle } from '@/theme/elevation';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook((theme) => ({
  card: {
    ...getRaisedStyle(theme),
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
}));
