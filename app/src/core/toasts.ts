import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const DURATION_MS = { success: 3500, error: 8000 };

interface Toast {
  message: string;
  tone: keyof typeof DURATION_MS;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  hideTimer = setTimeout(() => useToastStore.setState({ toast: null }), DURATION_MS[tone]);
}

export function showErrorToast(error: unknown): void {
  showToast(error instanceof Error ? error.message : 'Something went wrong. Try again.', 'error');
}
