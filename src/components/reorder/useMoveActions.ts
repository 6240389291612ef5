import { createContext, use } from 'react';
import type { AccessibilityProps } from 'react-native';

import { useLocalizer } from '@/i18n/LocalizerContext';

export type MoveRow = (id: string, offset: -1 | 1) => void;

/** Null outside a ReorderableList and while reordering is disabled. */
export const MoveRowContext = createContext<MoveRow | null>(null);

/** Returns the props that let a screen reader move the row of id without dragging. */
export function useMoveActions(id: string): AccessibilityProps {
  const { t } = useLocalizer();
  const moveRow = use(MoveRowContext);
  if (!moveRow) return {};
  return {
    accessibilityActions: [
      { name: 'moveUp', label: t('reorder.moveUp') },
      { name: 'moveDown', label: t('reorder.moveDown') },
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'moveUp') moveRow(id, -1);
      if (actionName === 'moveDown') moveRow(id, 1);
    },
  };
}
