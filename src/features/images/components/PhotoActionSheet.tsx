import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII } from '@/theme/metrics';

import { Photo } from './Photo';
import type { EditorImages } from '../hooks/useEditorImages';
import { type EditorImage, resolveImageUri } from '../services/draftImages';

interface PhotoActionSheetProps {
  image: EditorImage;
  editorImages: EditorImages;
  onClose: () => void;
}

export function PhotoActionSheet({
  image,
  editorImages: { images, setCoverImage, removeImage },
  onClose,
}: PhotoActionSheetProps): ReactElement {
  const { t } = useLocalizer();
  const services = useServices();
  const title = t('photos.label', { position: images.indexOf(image) + 1, total: images.length });

  function applyAction(runAction: (image: EditorImage) => void): void {
    onClose();
    runAction(image);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <View style={styles.preview}>
        <Photo uri={resolveImageUri(services, image)} label={title} />
      </View>
      <ListGroup>
        {image !== images[0] && (
          <ListRow
            icon={Star}
            title={t('photos.makeCover')}
            trailing={null}
            onPress={() => applyAction(setCoverImage)}
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('photos.remove')}
          trailing={null}
          onPress={() => applyAction(removeImage)}
        />
      </ListGroup>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 220, overflow: 'hidden', borderRadius: RADII.card },
});
