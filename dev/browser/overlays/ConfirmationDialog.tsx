import './ConfirmationDialog.css';

import type { KeyboardEvent, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulatedDevice } from '../simulatedDevice';

/** showModal makes the rest of the page inert, which also disables the focus trap of a Modal. */
function openDialog(dialog: HTMLDialogElement | null): () => void {
  dialog?.showModal();
  return () => dialog?.close();
}

export function ConfirmationDialog({ device }: { device: SimulatedDevice }): ReactElement | null {
  const confirmations = useStore(device.transientState, (state) => state.pendingConfirmations);
  const [confirmation, ...queuedConfirmations] = confirmations;
  if (!confirmation) return null;

  const closeDialog = (isConfirmed: boolean): void => {
    device.transientState.setState({ pendingConfirmations: queuedConfirmations });
    confirmation.resolve(isConfirmed);
  };

  // A Modal below closes on the keyup of Escape, so the dialog stays open to consume that event.
  const handleKeyEvent = (event: KeyboardEvent): void => {
    if (event.key !== 'Escape') return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keyup') closeDialog(false);
  };

  return (
    <dialog
      ref={openDialog}
      className="confirmation"
      role="alertdialog"
      aria-labelledby="confirmation-title"
      aria-describedby={confirmation.message ? 'confirmation-message' : undefined}
      onKeyDown={handleKeyEvent}
      onKeyUp={handleKeyEvent}
      onCancel={() => closeDialog(false)}
    >
      <h2 id="confirmation-title">{confirmation.title}</h2>
      {confirmation.message && <p id="confirmation-message">{confirmation.message}</p>}
      <div className="confirmation-actions">
        <button onClick={() => closeDialog(false)}>{confirmation.cancelLabel}</button>
        <button
          className={confirmation.isDestructive ? 'destructive' : 'primary'}
          onClick={() => closeDialog(true)}
        >
          {confirmation.confirmLabel}
        </button>
      </div>
    </dialog>
  );
}
