import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmphasizedText } from '@/components/ui/EmphasizedText';
import type { Wish } from '@/domain/model';
import { calculatePercent } from '@/domain/money/progress';
import { formatRemaining } from '@/i18n/formatRemaining';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface DepositPreviewProps {
  wish: Wish;
  savedMinor: number;
  nextSavedMinor: number;
}

function formatPreview(
  localizer: Localizer,
  { wish, savedMinor, nextSavedMinor }: DepositPreviewProps,
): string {
  const { t, formatMoney, formatPercent } = localizer;
  if (nextSavedMinor < 0)
    return t('progress.saved', { amount: formatMoney(savedMinor, wish.currency) });
  const remainingText = formatRemaining(localizer, { ...wish, savedMinor: nextSavedMinor });
  if (wish.targetMinor === null) return remainingText;
  const percentText = formatPercent(calculatePercent(savedMinor, wish.targetMinor));
  if (nextSavedMinor === savedMinor) return `${percentText} · ${remainingText}`;
  return `${percentText} → <b>${formatPercent(calculatePercent(nextSavedMinor, wish.targetMinor))}</b> · ${remainingText}`;
}

/** The progress that the wish has after the typed amount is saved. */
export function DepositPreview(props: DepositPreviewProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <EmphasizedText
      variant="caption"
      color="textSecondary"
      emphasisColor="accent"
      style={styles.preview}
    >
      {formatPreview(localizer, props)}
    </EmphasizedText>
  );
}

const styles = StyleSheet.create({ preview: { textAlign: 'center' } });
