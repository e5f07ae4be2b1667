import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';

export type ToastTone = 'success' | 'error' | 'info';

export interface Toast {
  message: string;
  tone: ToastTone;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` briefly, in place of any current toast, and announces it to screen readers. */
export function showToast(message: string, tone: ToastTone = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone !== 'info') playHaptic(tone);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
