import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmphasizedText } from '@/components/ui/EmphasizedText';
import { Icon } from '@/components/ui/Icon';
import { parseLocalDate } from '@/domain/dates/localDate';
import type { Deposit, Wish } from '@/domain/model';
import { projectCompletionDate } from '@/domain/plans/projection';
import { calculateSavingsPlan } from '@/domain/plans/savingsPlan';
import { useNow } from '@/features/startup/hooks/useNow';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

interface PlanNoteProps {
  wish: Wish;
  savedMinor: number;
  history: Deposit[];
}

/** Says what reaches the target by its date or, without a date, when the current pace does. */
export function PlanNote({ wish, savedMinor, history }: PlanNoteProps): ReactElement | null {
  const styles = useStyles();
  const { t, formatMoney, formatDate, formatMonth } = useLocalizer();
  const now = useNow();

  function renderNote(icon: LucideIcon, text: string): ReactElement {
    return (
      <View style={styles.note}>
        <Icon icon={icon} size={18} color="accent" />
        <EmphasizedText variant="caption" style={styles.text}>
          {text}
        </EmphasizedText>
      </View>
    );
  }

  const plan = calculateSavingsPlan(wish, savedMinor, now);
  if (plan) {
    const date = formatDate(parseLocalDate(plan.targetDate), now);
    if (plan.status === 'passed') return renderNote(CalendarClock, t('plan.passed', { date }));
    return renderNote(
      CalendarCheck,
      t(`plan.${plan.period}`, { amount: formatMoney(plan.amountMinor, wish.currency), date }),
    );
  }

  const projectedDate = projectCompletionDate(wish, history, now);
  if (!projectedDate) return null;
  return renderNote(
    TrendingUp,
    t('plan.projection', { month: formatMonth(parseLocalDate(projectedDate), now) }),
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
