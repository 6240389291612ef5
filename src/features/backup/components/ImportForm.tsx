import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { planMerge } from '@/domain/backup/importChanges';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { isStoreReadOnly } from '@/store/createAppStore';

import { ImportCounts } from './ImportCounts';
import { ImportLayout } from './ImportLayout';
import { ImportModePicker } from './ImportModePicker';
import { ImportProgress } from './ImportProgress';
import { ImportSourceCard } from './ImportSourceCard';
import { ImportWarnings } from './ImportWarnings';
import { useApplyImport } from '../hooks/useApplyImport';
import { usePickImportFile } from '../hooks/usePickImportFile';
import type { ImportMode } from '../services/applyImport';
import type { ImportSource } from '../services/importSource';
import type { ImportContent } from '../services/readImport';

interface ImportFormProps {
  source: ImportSource;
  content: ImportContent;
}

/** Shows what a readable file holds, and imports it in the chosen mode. */
export function ImportForm({ source, content }: ImportFormProps): ReactElement {
  const { parsed } = content;
  const { t } = useLocalizer();
  const { store } = useRuntime();
  const { data, loadErrorCode } = useStore(store.state);
  const pickImportFile = usePickImportFile();
  const { percent, errorMessage, startImport } = useApplyImport(content);
  const [mode, setMode] = useState<ImportMode>(source.kind === 'picked' ? 'merge' : 'replace');
  const newWishCount = useMemo(() => planMerge(data, parsed).newWishIds.length, [data, parsed]);

  if (percent !== null)
    return <ImportProgress title={t('backup.import.importing')} percent={percent} />;

  const hasWishes = parsed.wishes.length > 0;
  const isReadOnly = isStoreReadOnly(loadErrorCode);
  const count = mode === 'merge' ? newWishCount : parsed.wishes.length;
  const footer = hasWishes ? (
    <Button
      label={count > 0 ? t('backup.import.submit', { count }) : t('backup.import.nothingToImport')}
      isDisabled={count === 0 || isReadOnly}
      onPress={() => startImport(mode, count)}
    />
  ) : (
    <Button label={t('backup.import.chooseAnother')} onPress={pickImportFile} />
  );
  const retryAction = { label: t('common.tryAgain'), onPress: store.loadData };

  return (
    <ImportLayout footer={footer}>
      {errorMessage !== null && (
        <View accessible role="alert">
          <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
        </View>
      )}
      {isReadOnly && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t(`backup.import.readOnly.${loadErrorCode}`)}
          action={loadErrorCode === 'readFailed' ? retryAction : undefined}
        />
      )}
      <ImportSourceCard source={source} content={content} />
      {hasWishes ? (
        <ImportCounts parsed={parsed} />
      ) : (
        <Banner tone="warning" icon={TriangleAlert} message={t('backup.import.noWishes')} />
      )}
      <ImportWarnings content={content} />
      {hasWishes && (
        <ImportModePicker
          parsed={parsed}
          newWishCount={newWishCount}
          mode={mode}
          onChange={setMode}
        />
      )}
    </ImportLayout>
  );
}
