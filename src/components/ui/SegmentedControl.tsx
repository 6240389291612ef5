import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRaisedStyle } from '@/theme/elevation';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** `tab` when the control switches the content below it. */
  segmentRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role={segmentRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <Text
              variant="control"
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: theme.colors.surfaceMuted,
  },
  segment: { flexGrow: 1, minWidth: '20%', justifyContent: 'center', padding: SPACING.sm },
  selection: {
    ...getRaisedStyle(theme),
    position: 'absolute',
    inset: SEGMENT_INSET,
    borderRadius: RADII.control - SEGMENT_INSET,
  },
  label: { textAlign: 'center' },
}));
