import { createContext, useContext, useState } from 'react';

const ToastContext = createContext(null);
const SetToastContext = createContext(null);

/**
 * Holds the one visible toast: `{ tone, title, message, recording, isPersistent }`. `tone` is
 * 'info', 'success' or 'warning'. A `recording` adds its thumbnail and "View". A persistent toast
 * stays until the next touch.
 */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

export const useToast = () => useContext(ToastContext);

/** Returns a stable state setter; null hides the toast. */
export const useSetToast = () => useContext(SetToastContext);
