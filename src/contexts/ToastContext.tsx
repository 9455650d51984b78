import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;

interface Toast {
  message: string;
  tone: 'success' | 'info' | 'danger';
}

type ShowToast = (message: string, tone?: Toast['tone']) => void;

interface ToastState {
  toast: Toast | null;
  hostIds: string[];
  setHostIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<ShowToast>(() => {});
const ToastStateContext = createContext<ToastState>({
  toast: null,
  hostIds: [],
  setHostIds: () => {},
});

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const state = useMemo(
    () => ({ toast, hostIds, setHostIds }),
    [toast, hostIds],
  );

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  return useContext(ShowToastContext);
}

/**
 * Returns the current toast to the most recently mounted caller only. A native
 * modal covers the root view, so each modal has a toast host of its own.
 */
export function useHostedToast(): Toast | null {
  const { toast, hostIds, setHostIds } = useContext(ToastStateContext);
  const hostId = useId();

  useEffect(() => {
    setHostIds(ids => [hostId, ...ids]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, [hostId, setHostIds]);

  return hostIds[0] === hostId ? toast : null;
}
