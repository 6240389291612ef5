import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { ROW_HEIGHT, SPACING } from '@/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'onPress' | 'style'> {
  title: string;
  subtitle?: string;
  value?: string;
  /** An amount beside the texts, or below them when both do not fit. */
  figure?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  figure,
  icon,
  tone,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <TintedIcon icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text color={tone === 'danger' ? 'danger' : 'text'} style={styles.shrinkable}>
              {title}
            </Text>
            {value !== undefined && (
              <Text color="textSecondary" style={styles.shrinkable}>
                {value}
              </Text>
            )}
          </View>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {figure}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexBasis: '50%' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrinkable: { maxWidth: '100%' },
});
