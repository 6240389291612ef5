import type { ReactElement } from 'react';
import { FlatList, type Role, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { GroupedCell } from './GroupedCell';
import { ModalSheet } from './ModalSheet';

interface ListSheetProps<Item> {
  title: string;
  subtitle?: string;
  listRole?: Role;
  items: readonly Item[];
  /** Called only for the rows near the viewport, so items can be long. */
  renderRow: (item: Item) => ReactElement;
  onClose: () => void;
}

export function ListSheet<Item>({
  listRole = 'group',
  items,
  renderRow,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  return (
    <ModalSheet isList {...sheetProps}>
      {/* Unlike FlashList, FlatList takes the height of its rows, which sizes the sheet. */}
      <FlatList
        role={listRole}
        aria-label={sheetProps.title}
        tabIndex={0}
        data={items}
        keyExtractor={(_item, index) => String(index)}
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </GroupedCell>
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
