import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import type { Wish } from '@/domain/model';
import { useConfirmation } from '@/features/forms/hooks/useConfirmation';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { BackButton } from '@/features/navigation/components/BackButton';
import { useCloseScreen } from '@/features/navigation/hooks/useCloseScreen';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { useWishActions } from '../hooks/useWishActions';

export const TOOLBAR_HEIGHT = TOUCH_TARGET_SIZE + SPACING.lg;

/** The buttons that float over the top of the detail screen. */
export function WishToolbar({ wish }: { wish: Wish }): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { confirmDeletion } = useConfirmation();
  const { commitPatch, commitDeletion } = useWishActions();

  const deleteWish = useExclusiveAction(async () => {
    if (
      !(await confirmDeletion(
        t('wish.confirmDelete', { title: wish.title }),
        t('wish.deleteWarning'),
      ))
    )
      return;
    // Closing first keeps the missing-wish screen from showing during the transition.
    closeScreen();
    await commitDeletion([wish.id]);
  });

  return (
    <View style={[styles.toolbar, { top: insets.top }]}>
      <BackButton />
      <View style={styles.actions}>
        <IconButton
          icon={Pin}
          label={t(wish.pinned ? 'wish.unpin' : 'wish.pin')}
          color={wish.pinned ? 'accent' : 'text'}
          isFilled={wish.pinned}
          onPress={() => commitPatch([wish.id], { pinned: !wish.pinned })}
        />
        <IconButton
          icon={Pencil}
          label={t('wish.edit')}
          onPress={() => router.navigate({ pathname: '/wish/[id]/edit', params: { id: wish.id } })}
        />
        <IconButton icon={Trash} label={t('wish.delete')} onPress={deleteWish} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
