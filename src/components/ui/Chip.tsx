import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'style'> {
  label: string;
  isActive?: boolean;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isActive,
  leadingIcon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isActive ? 'onAccent' : 'text';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View
        style={[styles.pill, { backgroundColor: isActive ? colors.accent : colors.surfaceMuted }]}
      >
        {leadingIcon && <Icon icon={leadingIcon} size={14} color={contentColor} />}
        <Text variant="control" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1, paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
