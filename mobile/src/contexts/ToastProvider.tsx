import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/common/Toast';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATIONS_MS = { success: 2_500, danger: 6_000 };

const [ToastContext, useShowToast] = createRequiredContext<(toast: ToastContent) => void>('Toast');

export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.detail ?? ''}`);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.tone ?? 'success']);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
