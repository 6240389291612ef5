import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface BarItemProps extends Omit<TouchableProps, 'style'> {
  icon: LucideIcon;
  label: string;
  color?: ContentColorName;
}

export function BarItem({ icon, label, color, ...touchableProps }: BarItemProps): ReactElement {
  return (
    <Touchable style={styles.item} {...touchableProps}>
      <Icon icon={icon} size={23} color={color} />
      <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Items are equally wide until a long label needs more than minWidth.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: 6,
  },
});
