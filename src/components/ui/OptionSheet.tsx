import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ListSheet } from './ListSheet';

export interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  values: readonly Value[];
  selectedValue?: Value;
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
  function renderRow(value: Value): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        {...describeOption(value)}
        role="radio"
        aria-checked={isSelected}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
        onPress={() => {
          sheetProps.onClose();
          onSelect(value);
        }}
      />
    );
  }

  return <ListSheet listRole="radiogroup" items={values} renderRow={renderRow} {...sheetProps} />;
}
