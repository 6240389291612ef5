import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { WidgetPreviewPage } from '../../widgets/WidgetPreviewPage';
import type { DevControls } from '../DevControls';

export function WidgetPanel({ controls }: { controls: DevControls }): ReactElement {
  const snapshot = useStore(controls.device.transientState, (state) => state.snapshot);

  return (
    <div className="widget-panel">
      <WidgetPreviewPage
        snapshot={snapshot}
        documentFiles={controls.documentFiles}
        onOpenLink={controls.openAppLink}
      />
    </div>
  );
}
