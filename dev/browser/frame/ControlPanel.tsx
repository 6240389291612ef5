import './ControlPanel.css';

import upperFirst from 'lodash/upperFirst';
import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState, useTransition } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../DevControls';
import { PERMISSION_NAMES, type PermissionStatus } from '../simulatedDevice';

interface SectionProps {
  controls: DevControls;
}

function DataSection({ controls }: SectionProps): ReactElement {
  const isWriteFailing = useStore(controls.device.transientState, (state) => state.isWriteFailing);
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState('');

  async function loadLargeCollection(): Promise<void> {
    await controls.setStorageBackend('indexedDb');
    await controls.loadGeneratedData({ wishCount: 2_000, depositCount: 20_000, seed: 1 });
  }

  function runAction(action: () => Promise<void>): void {
    setErrorMessage('');
    startTransition(() => action().catch((error: Error) => setErrorMessage(error.message)));
  }

  return (
    <fieldset disabled={isPending}>
      <legend>Data</legend>
      <button onClick={() => runAction(controls.loadSampleData)}>
        Load sample data <Sparkles size={18} aria-hidden />
      </button>
      <button onClick={() => runAction(loadLargeCollection)}>
        Load 2,000 wishes <Layers size={18} aria-hidden />
      </button>
      <button onClick={() => runAction(controls.deleteAllData)}>
        Start empty <Trash size={18} aria-hidden />
      </button>
      <label>
        Make saving fail
        <input
          type="checkbox"
          checked={isWriteFailing}
          onChange={(event) => controls.setWriteFailure(event.target.checked)}
        />
      </label>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </fieldset>
  );
}

function PermissionSection({ controls }: SectionProps): ReactElement {
  const permissions = useStore(controls.device.persistentState, (state) => state.permissions);

  return (
    <fieldset>
      <legend>Permissions</legend>
      {PERMISSION_NAMES.map((name) => (
        <label key={name}>
          {upperFirst(name)}
          <select
            value={permissions[name]}
            onChange={(event) =>
              controls.setPermission(name, event.target.value as PermissionStatus)
            }
          >
            <option value="undetermined">Not asked</option>
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
      ))}
    </fieldset>
  );
}

function ShareSection({ controls }: SectionProps): ReactElement {
  const [text, setText] = useState('Trail shoes https://shop.example.com/p/1');

  return (
    <fieldset>
      <legend>From another app</legend>
      <textarea
        aria-label="Text to share"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <button onClick={() => controls.shareText(text)}>
        Share to Brimful <Share size={18} aria-hidden />
      </button>
    </fieldset>
  );
}

export function ControlPanel({ controls }: SectionProps): ReactElement {
  return (
    <div className="control-panel">
      <h1>Brimful</h1>
      <p>Browser preview. Loading data replaces the wishes stored in this browser.</p>
      <DataSection controls={controls} />
      <PermissionSection controls={controls} />
      <ShareSection controls={controls} />
    </div>
  );
}
