import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {createStore, type WritableStore} from '../services/store';
import {requiredContext} from './requiredContext';

interface Toast {
  message: string;
  onUndo?(): void;
}

const [ToastContext, useToast] =
  requiredContext<WritableStore<Toast | undefined>>('Toast');
export {useToast};

export function ToastProvider({children}: PropsWithChildren): ReactNode {
  const [toast] = useState(() => createStore<Toast | undefined>(undefined));
  return <ToastContext value={toast}>{children}</ToastContext>;
}
