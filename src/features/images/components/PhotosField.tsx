import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowToast } from '@/components/toast/ToastProvider';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { MAX_IMAGE_COUNT } from '@/domain/limits';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { CameraScreen } from './CameraScreen';
import { PhotoActionSheet } from './PhotoActionSheet';
import { PendingTile, PhotoTile, SourceTile } from './PhotoTiles';
import type { EditorImages } from '../hooks/useEditorImages';
import { type EditorImage, resolveImageUri } from '../services/draftImages';

export function PhotosField({ editorImages }: { editorImages: EditorImages }): ReactElement {
  const { images, pendingCount, addPhotos } = editorImages;
  const { t } = useLocalizer();
  const services = useServices();
  const showToast = useShowToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [selectedImage, setSelectedImage] = useState<EditorImage | null>(null);
  const freeCount = MAX_IMAGE_COUNT - images.length - pendingCount;

  const pickFromLibrary = useExclusiveAction(async () => {
    try {
      await addPhotos(await services.photos.pickPhotos(freeCount));
    } catch {
      showToast({ message: t('photos.addFailed'), isError: true });
    }
  });

  function addCapturedPhoto(temporaryUri: string): void {
    setIsCameraOpen(false);
    void addPhotos([temporaryUri]);
  }

  return (
    <Field
      label={t('photos.title')}
      labelAccessory={
        <Text variant="caption" color="textSecondary">
          {t('photos.counter', { position: images.length, total: MAX_IMAGE_COUNT })}
        </Text>
      }
    >
      <View style={styles.grid}>
        {images.map((image, index) => (
          <PhotoTile
            key={image.path}
            uri={resolveImageUri(services, image)}
            label={t('photos.label', { position: index + 1, total: images.length })}
            isCover={index === 0 && images.length > 1}
            onPress={() => setSelectedImage(image)}
          />
        ))}
        {pendingCount > 0 && <PendingTile />}
        <SourceTile
          icon={ImagePlus}
          label={t('photos.library')}
          isDisabled={freeCount <= 0}
          onPress={pickFromLibrary}
        />
        <SourceTile
          icon={Camera}
          label={t('photos.camera')}
          isDisabled={freeCount <= 0}
          onPress={() => setIsCameraOpen(true)}
        />
      </View>
      {isCameraOpen && (
        <CameraScreen onCapture={addCapturedPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
      {selectedImage && (
        <PhotoActionSheet
          image={selectedImage}
          editorImages={editorImages}
          onClose={() => setSelectedImage(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
