import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { ImportForm } from './ImportForm';
import { ImportLayout } from './ImportLayout';
import { ImportProgress } from './ImportProgress';
import { usePickImportFile } from '../hooks/usePickImportFile';
import { useReadImport } from '../hooks/useReadImport';
import { describeReadError } from '../services/importMessages';
import { type ImportSource, importSourceStore, setImportSource } from '../services/importSource';

function SourcePreview({ source }: { source: ImportSource }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const currency = useAppData((data) => data.settings.defaultCurrency);
  const pickImportFile = usePickImportFile();
  const { percent, result } = useReadImport(source);

  if (!result) return <ImportProgress title={t('backup.import.reading')} percent={percent} />;
  if (result.isValid) return <ImportForm source={source} content={result.content} />;
  return (
    <ImportLayout>
      <EmptyState icon={FileX} {...describeReadError(localizer, result.errorCode, currency)}>
        <Button label={t('backup.import.chooseAnother')} onPress={pickImportFile} />
      </EmptyState>
    </ImportLayout>
  );
}

export function ImportPreviewScreen(): ReactElement {
  const { t } = useLocalizer();
  const pickImportFile = usePickImportFile();
  const { source, revision } = useStore(importSourceStore);
  useEffect(() => () => setImportSource(null), []);

  if (source) return <SourcePreview key={revision} source={source} />;
  // An app link can open this route without a file.
  return (
    <ImportLayout>
      <EmptyState
        icon={Download}
        title={t('backup.import.fromFile')}
        message={t('backup.import.chooseMessage')}
      >
        <Button label={t('backup.import.choose')} onPress={pickImportFile} />
      </EmptyState>
    </ImportLayout>
  );
}
