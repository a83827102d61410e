import type {ReactElement} from 'react';
import {CrashGuard} from '../components/CrashGuard';

/** Every screen's layout, in the stack and in the tabs. */
export const guardScreen = ({
  children,
}: {
  children: ReactElement;
}): ReactElement => <CrashGuard>{children}</CrashGuard>;
