import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { MAX_IMAGE_COUNT } from '@/domain/limits';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { createDraftImage, deleteDraftImages, type EditorImage } from '../services/draftImages';

export interface EditorImages {
  images: EditorImage[];
  /** The number of photos that are still being converted. */
  pendingCount: number;
  isDirty: boolean;
  addPhotos: (temporaryUris: string[]) => Promise<void>;
  removeImage: (image: EditorImage) => void;
  setCoverImage: (image: EditorImage) => void;
}

/** The photos of an open editor. Every draft file is deleted when the editor unmounts. */
export function useEditorImages(initialPaths: string[]): EditorImages {
  const services = useServices();
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const [images, setImages] = useState(() =>
    initialPaths.map((path) => ({ path, isDraft: false })),
  );
  const [pendingCount, setPendingCount] = useState(0);
  // Null after the editor has unmounted.
  const draftsRef = useRef<EditorImage[] | null>(null);

  async function addPhoto(temporaryUri: string): Promise<void> {
    const draft = await createDraftImage(services, temporaryUri);
    if (!draftsRef.current) return deleteDraftImages(services, [draft]);
    draftsRef.current.push(draft);
    setImages((current) => [...current, draft].slice(0, MAX_IMAGE_COUNT));
  }

  function showAddError(): void {
    showToast({ message: t('photos.addFailed'), isError: true });
  }

  async function addPhotos(temporaryUris: string[]): Promise<void> {
    setPendingCount((count) => count + temporaryUris.length);
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const temporaryUri of temporaryUris) {
      await addPhoto(temporaryUri).catch(showAddError);
      setPendingCount((count) => count - 1);
    }
  }

  const recoverPendingPhotos = useEffectEvent(() =>
    services.photos.takePendingPhotos().then(addPhotos, showAddError),
  );

  useEffect(() => {
    const drafts: EditorImage[] = [];
    draftsRef.current = drafts;
    void recoverPendingPhotos();
    return () => {
      draftsRef.current = null;
      void deleteDraftImages(services, drafts);
    };
  }, [services]);

  return {
    images,
    pendingCount,
    isDirty: pendingCount > 0 || images.map((image) => image.path).join() !== initialPaths.join(),
    addPhotos,
    removeImage: (image) => setImages((current) => current.filter((other) => other !== image)),
    setCoverImage: (image) =>
      setImages((current) => [image, ...current.filter((other) => other !== image)]),
  };
}
