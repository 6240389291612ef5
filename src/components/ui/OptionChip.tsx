import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@/i18n/LocalizerContext';

import { Chip } from './Chip';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface OptionChipProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  label: string;
  isActive?: boolean;
  /** Replaces the trailing chevron. */
  leadingIcon?: LucideIcon;
}

/** A chip that opens a sheet of options. */
export function OptionChip<Value>({
  label,
  isActive,
  leadingIcon,
  ...sheetProps
}: OptionChipProps<Value>): ReactElement {
  const { t } = useLocalizer();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        aria-label={t('common.labeledValue', { label: sheetProps.title, value: label })}
        isActive={isActive}
        leadingIcon={leadingIcon}
        trailingIcon={leadingIcon ? undefined : ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
