import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'info' | 'error';

const SHOWN_FOR_MS: Record<ToastKind, number> = { success: 3000, info: 4000, error: 8000 };

export function showToast(kind: ToastKind, title: string, message?: string): void {
  Toast.show({ type: kind, text1: title, text2: message, visibilityTime: SHOWN_FOR_MS[kind] });
}
