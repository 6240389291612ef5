import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'accent', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Tint`] },
        action && styles.withAction,
      ]}
    >
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.content}>
        <Text variant="control" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton tone={tone} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  withAction: { paddingBottom: SPACING.xs },
  content: { flex: 1, alignItems: 'flex-start' },
  message: { fontWeight: '400', lineHeight: 20, maxWidth: '100%' },
});
