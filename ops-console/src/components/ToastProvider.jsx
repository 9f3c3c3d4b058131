import './ToastProvider.css';

import { CircleAlert, CircleCheck } from 'lucide-react';
import { useCallback, useEffect, useState } from 'react';

import { ToastContext } from '../hooks/useToast';

const TOAST_DURATION_MS = 5000;

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, tone = 'success') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <div className="screen-only" role="status">
        {toast && (
          <p className="toast" data-tone={toast.tone}>
            {toast.tone === 'success' ? <CircleCheck /> : <CircleAlert />}
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}
