import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  /** "success" by default. */
  tone?: 'success' | 'warning' | 'danger';
  /** Pressing one also hides the toast. */
  actions?: { label: string; onPress: () => void }[];
}

interface ToastState {
  toast: Toast | undefined;
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
  /** The heights of the visible pinned footers, which a toast must not cover. */
  footerHeights: number[];
  /** Returns a function that removes the footer again. */
  addFooter: (height: number) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: undefined,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: undefined }),
    footerHeights: [],
    addFooter(height) {
      set(({ footerHeights }) => ({ footerHeights: [...footerHeights, height] }));
      return () =>
        set(({ footerHeights }) => ({
          footerHeights: footerHeights.filter((_, index) => index !== footerHeights.indexOf(height)),
        }));
    },
  }));
}
