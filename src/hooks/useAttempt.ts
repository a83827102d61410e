import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../contexts/ToastContext';

/** Tells the user if a task fails, and resolves to whether it worked. */
export function useAttempt(
  action: 'save' | 'open' = 'save',
): (task: Promise<unknown>) => Promise<boolean> {
  const {t} = useTranslation();
  const toast = useToast();
  return useCallback(
    task =>
      task.then(
        () => true,
        () => {
          toast.set({message: t(`common.${action}Failed`)});
          return false;
        },
      ),
    [action, t, toast],
  );
}
