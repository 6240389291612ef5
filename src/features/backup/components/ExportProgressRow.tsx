import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Touchable } from '@/components/ui/Touchable';
import type { ExportFormat } from '@/device/interfaces/SharingService';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { ROW_HEIGHT, SPACING } from '@/theme/metrics';

import { FORMAT_ICONS } from './formatIcons';

interface ExportProgressRowProps {
  format: ExportFormat;
  percent: number;
  onCancel: () => void;
}

/** Inline rather than a modal, because iOS can't present the share sheet while a modal closes. */
export function ExportProgressRow({
  format,
  percent,
  onCancel,
}: ExportProgressRowProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      <TintedIcon icon={FORMAT_ICONS[format]} />
      <View style={styles.progress}>
        <Text variant="caption" color="textSecondary">
          {t('backup.export.running')}
        </Text>
        <ProgressBar percent={percent} label={t('backup.export.running')} />
      </View>
      <Touchable aria-label={t('backup.export.cancel')} onPress={onCancel} style={styles.cancel}>
        <Icon icon={X} size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  cancel: { alignItems: 'flex-end', justifyContent: 'center' },
});
