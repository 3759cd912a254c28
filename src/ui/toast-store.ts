import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  onUndo?: () => void;
}

export type ToastStore = StoreApi<{ toast: Toast | null }>;

export function createToastStore(): ToastStore {
  return createStore<{ toast: Toast | null }>(() => ({ toast: null }));
}

export const ToastContext = createContext(createToastStore());

/** Returns a function that shows a toast, replacing the current one. It outlives navigation. */
export function useToast(): (toast: Toast) => void {
  const store = use(ToastContext);
  return (toast) => store.setState({ toast });
}
