import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { GroupedCell } from './GroupedCell';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  values: readonly Value[];
  selectedValue?: Value;
  /** Called only for the rows near the viewport, so values can be long. */
  describeOption: (value: Value) => { title: string; subtitle?: string; value?: string };
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Selecting a value also closes the sheet. */
export function OptionSheet<Value>({
  values,
  selectedValue,
  describeOption,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ModalSheet isList {...sheetProps}>
      {/* Unlike FlashList, FlatList takes the height of its rows, which sizes the sheet. */}
      <FlatList
        role="radiogroup"
        aria-label={sheetProps.title}
        data={values}
        keyExtractor={(_value, index) => String(index)}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item: value, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === values.length - 1}>
            <ListRow
              {...describeOption(value)}
              role="radio"
              aria-checked={value === selectedValue}
              trailing={
                <Icon
                  icon={value === selectedValue ? CircleCheck : Circle}
                  color={value === selectedValue ? 'accent' : 'textSecondary'}
                />
              }
              onPress={() => {
                sheetProps.onClose();
                onSelect(value);
              }}
            />
          </GroupedCell>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
