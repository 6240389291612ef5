import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Sheet, type SheetProps } from './Sheet';

/** A sheet that is not a route. It is open while it is mounted. */
export function ModalSheet(props: SheetProps): ReactElement {
  return (
    <Modal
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
