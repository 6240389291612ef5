import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { CameraControls } from './CameraControls';
import { FullScreenModal } from './FullScreenModal';

interface CameraScreenProps {
  onCapture: (temporaryUri: string) => void;
  onClose: () => void;
}

export function CameraScreen({ onCapture, onClose }: CameraScreenProps): ReactElement {
  const { t } = useLocalizer();
  const { camera, system } = useServices();
  const [status, setStatus] = useState<'requesting' | 'granted' | 'denied' | 'failed'>(
    'requesting',
  );

  useEffect(() => {
    if (status !== 'requesting') return;
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera, status]);

  const isUnavailable = status === 'denied' || status === 'failed';
  return (
    <FullScreenModal label={t('photos.camera')} hasMedia={!isUnavailable} onClose={onClose}>
      {status === 'granted' && (
        <CameraControls onCapture={onCapture} onError={() => setStatus('failed')} />
      )}
      {isUnavailable && (
        <ScrollContent>
          <EmptyState
            icon={CameraOff}
            title={t(`camera.${status}Title`)}
            message={t(`camera.${status}Message`)}
          >
            {status === 'denied' && (
              <Button label={t('common.openSettings')} onPress={system.openAppSettings} />
            )}
            <Button
              variant="secondary"
              label={t('common.tryAgain')}
              onPress={() => setStatus('requesting')}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </FullScreenModal>
  );
}
