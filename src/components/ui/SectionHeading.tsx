import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  icon?: LucideIcon;
}

export function SectionHeading({ title, icon }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && <Icon icon={icon} size={14} color="textSecondary" />}
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
