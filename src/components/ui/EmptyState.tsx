import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Jar } from '@/components/brand/Jar';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Without an icon, the illustration is the empty jar. */
  icon?: LucideIcon;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon icon={icon} size={38} color="accent" />
        </View>
      ) : (
        <Jar percent={0} width={140} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADII.pill, backgroundColor: colors.accentTint },
  texts: { width: '100%', maxWidth: 300, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { maxWidth: '100%', gap: SPACING.md },
}));
