import { AccessibilityInfo, Platform } from 'react-native';

import { createObservable } from './observable';

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  /** A toast replaces the one with the same key, by default the one with the same message. */
  key?: string;
}

export type Toast = ToastOptions & { key: string };

const mostAtOnce = 3;

export const toasts = createObservable<readonly Toast[]>([]);

export function showToast(options: ToastOptions): void {
  const toast = { ...options, key: options.key ?? options.message };
  const others = toasts.get().filter(({ key }) => key !== toast.key);
  toasts.set([...others, toast].slice(-mostAtOnce));
  // On the web the host is a live region.
  if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(key: string): void {
  toasts.set(toasts.get().filter((toast) => toast.key !== key));
}
