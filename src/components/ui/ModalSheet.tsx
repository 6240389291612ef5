import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet, type SheetProps } from './Sheet';

interface ModalSheetProps extends SheetProps {
  /** The time to focus an input: Android shows no keyboard for autoFocus inside a modal. */
  onShow?: () => void;
}

/** A sheet that is not a route. It hides while a link has opened another screen above its own. */
export function ModalSheet({ onShow, ...props }: ModalSheetProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is outside the app's root view, so its gestures need their own. */}
      <GestureHandlerRootView>
        <Sheet {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}
