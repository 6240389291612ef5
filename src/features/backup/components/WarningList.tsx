import type { LucideIcon } from 'lucide-react-native';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GroupedCell } from '@/components/ui/GroupedCell';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

const INLINE_WARNING_COUNT = 3;

interface WarningListProps<Warning> {
  title: string;
  icon: LucideIcon;
  warnings: readonly Warning[];
  /** Called only for the visible rows, so warnings can be long. */
  describeWarning: (warning: Warning) => { title: string; subtitle: string };
}

/** Shows the first warnings, and all of them in a sheet. Renders nothing without warnings. */
export function WarningList<Warning>({
  title,
  icon,
  warnings,
  describeWarning,
}: WarningListProps<Warning>): ReactElement | null {
  const { t, formatCount } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (warnings.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {warnings.slice(0, INLINE_WARNING_COUNT).map((warning, index) => (
          <ListRow key={index} icon={icon} tone="warning" {...describeWarning(warning)} />
        ))}
        {warnings.length > INLINE_WARNING_COUNT && (
          <ListRow
            icon={List}
            title={t('backup.import.showAll')}
            value={formatCount(warnings.length)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <ModalSheet isList title={title} onClose={() => setIsSheetOpen(false)}>
          <FlatList
            tabIndex={0}
            data={warnings}
            keyExtractor={(_warning, index) => String(index)}
            initialNumToRender={14}
            windowSize={5}
            contentContainerStyle={styles.list}
            renderItem={({ item: warning, index }) => (
              <GroupedCell isFirst={index === 0} isLast={index === warnings.length - 1}>
                <ListRow icon={icon} tone="warning" {...describeWarning(warning)} />
              </GroupedCell>
            )}
          />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
