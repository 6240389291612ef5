import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

const PLOT_HEIGHT = 96;
const MIN_COLUMN_HEIGHT = 3;

interface Column {
  label: string;
  shortLabel: string;
  value: number;
  valueText: string;
}

/** Shows the value of the selected column, at first the last. A negative value points down. */
export function ColumnChart({
  label,
  columns,
}: {
  label: string;
  columns: Column[];
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const [selectedIndex, setSelectedIndex] = useState(columns.length - 1);
  const selectedColumn = columns[selectedIndex];
  const maxValue = Math.max(0, ...columns.map((column) => column.value));
  const minValue = Math.min(0, ...columns.map((column) => column.value));
  const scale = PLOT_HEIGHT / (maxValue - minValue || 1);
  return (
    <>
      {selectedColumn && (
        <View aria-hidden>
          <Figure variant="heading">{selectedColumn.valueText}</Figure>
          <Text variant="caption" color="textSecondary">
            {selectedColumn.label}
          </Text>
        </View>
      )}
      <View role="radiogroup" aria-label={label} style={styles.columns}>
        {columns.map((column, index) => {
          const isSelected = index === selectedIndex;
          const height = Math.max(MIN_COLUMN_HEIGHT, Math.abs(column.value) * scale);
          const marginBottom = (Math.min(0, column.value) - minValue) * scale;
          return (
            <Touchable
              key={column.label}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('common.labeledValue', {
                label: column.label,
                value: column.valueText,
              })}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            >
              <View style={styles.plot}>
                <View
                  style={[
                    styles.bar,
                    { height, marginBottom },
                    column.value <= 0 && styles.neutralBar,
                    !isSelected && styles.unselectedBar,
                  ]}
                />
              </View>
              <Text variant="tabLabel" color={isSelected ? 'accent' : 'textSecondary'}>
                {column.shortLabel}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The negative margin keeps six 44 pt targets inside a card on a 320 pt screen.
  columns: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 30, borderRadius: 7, backgroundColor: colors.accent },
  neutralBar: { backgroundColor: colors.textSecondary },
  unselectedBar: { opacity: 0.4 },
}));
