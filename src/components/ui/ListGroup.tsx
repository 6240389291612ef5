import { Children, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/theme/ThemeContext';

import { Card } from './Card';

/** A card of rows with dividers between them. It renders nothing without rows. */
export function ListGroup({ children, ...props }: Omit<ViewProps, 'style'>): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group} {...props}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
