import { createContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionFailureReason } from '@store/actionResult';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the visible toast and announces `toast.message` to screen readers. */
  showToast: (toast: Toast) => void;
  showFailure: (reason: ActionFailureReason) => void;
  /** Call it before a retry, so that an earlier failure never outlives a success. */
  hideToast: () => void;
}

export const VisibleToastContext = createContext<Toast | null>(null);
export const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function useToast(): ToastControls {
  const { t } = useTranslation();
  const setToast = useRequiredContext(SetToastContext, 'SetToastContext');
  return {
    showToast: setToast,
    hideToast: () => setToast(null),
    showFailure: reason => setToast({ message: t(`failure.${reason}`) }),
  };
}
