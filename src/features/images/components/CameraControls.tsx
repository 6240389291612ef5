import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { ViewfinderHandle, ViewfinderProps } from '@/device/interfaces/CameraService';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { OVERLAY_COLORS } from '@/theme/palettes';

interface CameraControlsProps {
  onCapture: (temporaryUri: string) => void;
  onError: () => void;
}

/** The viewfinder with its shutter and its switch between the back and front cameras. */
export function CameraControls({ onCapture, onError }: CameraControlsProps): ReactElement {
  const { t } = useLocalizer();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [isReady, setIsReady] = useState(false);
  const takePhoto = useExclusiveAction(async () =>
    viewfinderRef.current?.takePhoto().then(onCapture, onError),
  );

  return (
    <>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewfinderRef}
          facing={facing}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </View>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('camera.takePhoto')}
          disabled={!isReady}
          onPress={() => takePhoto()}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <View style={styles.switchButton}>
          <IconButton
            icon={SwitchCamera}
            label={t('camera.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: RADII.sheet },
  controls: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  shutterRing: {
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.content,
    borderRadius: RADII.pill,
  },
  shutter: {
    width: 60,
    height: 60,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.content,
  },
  switchButton: { position: 'absolute', right: SPACING.xxl },
});
