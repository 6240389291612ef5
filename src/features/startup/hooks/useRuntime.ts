import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/device/interfaces/Services';
import type { AppData } from '@/domain/model';
import type { AppState } from '@/store/createAppStore';

import type { Runtime } from '../services/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** selectValue must return the same reference for the same data. */
export function useAppData<Value>(selectValue: (data: AppData) => Value): Value {
  return useStore(useRuntime().store.state, (state) => selectValue(state.data));
}

export function useLoadErrorCode(): AppState['loadErrorCode'] {
  return useStore(useRuntime().store.state, (state) => state.loadErrorCode);
}
