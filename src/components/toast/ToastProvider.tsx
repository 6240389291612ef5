import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

const MESSAGE_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 8000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts in mounting order. The last one is on top and shows the toast. */
  hostIds: string[];
  showToast: (toast: Toast) => void;
}

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() =>
    createStore<ToastState>((setState) => ({
      toast: null,
      hostIds: [],
      showToast: (toast) => setState({ toast }),
    })),
  );
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? EXTENDED_DURATION_MS : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);

  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): StoreApi<ToastState> {
  const store = use(ToastContext);
  if (!store) throw new Error('useToastStore was called outside ToastProvider');
  return store;
}

export function useShowToast(): (toast: Toast) => void {
  return useToastStore().getState().showToast;
}
