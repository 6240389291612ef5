import sumBy from 'lodash/sumBy';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { WarningList } from './WarningList';
import { MAX_PHOTO_BYTE_COUNT } from '../services/archive/archiveFormat';
import { describeRowError, formatNotice } from '../services/importMessages';
import type { ImportContent } from '../services/readImport';

/** Everything that the import skips, assumes or adjusts. */
export function ImportWarnings({ content }: { content: ImportContent }): ReactElement {
  const {
    parsed: { rowErrors, notices },
    photoErrors,
  } = content;
  const localizer = useLocalizer();
  const { t, formatFileSize } = localizer;
  const currency = useAppData((data) => data.settings.defaultCurrency);
  const now = useServices().getNow();
  return (
    <>
      <WarningList
        title={t('backup.rowError.rows', { count: rowErrors.length })}
        icon={TriangleAlert}
        warnings={rowErrors}
        describeWarning={(rowError) => describeRowError(localizer, rowError, currency)}
      />
      <WarningList
        title={t('backup.photoError.title', { count: sumBy(photoErrors, 'photoCount') })}
        icon={ImageOff}
        warnings={photoErrors}
        describeWarning={({ wishTitle, photoCount }) => ({
          title: wishTitle,
          subtitle: t('backup.photoError.message', {
            count: photoCount,
            size: formatFileSize(MAX_PHOTO_BYTE_COUNT),
          }),
        })}
      />
      {notices.length > 0 && (
        <>
          <SectionHeading title={t('backup.notice.title')} />
          <Card>
            {notices.map((notice) => (
              <View key={notice.noticeCode} style={styles.notice}>
                <Icon icon={Info} size={18} color="accent" />
                <Text variant="caption" style={styles.noticeText}>
                  {formatNotice(localizer, notice, now)}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md },
  noticeText: { flex: 1 },
});
