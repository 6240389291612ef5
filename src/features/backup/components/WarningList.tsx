import type { LucideIcon } from 'lucide-react-native';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLocalizer } from '@/i18n/LocalizerContext';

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
        <ListSheet
          title={title}
          items={warnings}
          renderRow={(warning) => (
            <ListRow icon={icon} tone="warning" {...describeWarning(warning)} />
          )}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
