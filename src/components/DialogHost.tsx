import {
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {requiredContext} from '../contexts/requiredContext';
import {layout} from './Layout';

const [OpenDialogs, useSetOpenDialogs] =
  requiredContext<Dispatch<SetStateAction<number>>>('DialogHost');

/** Draws dialogs over its children, and hides those from screen readers meanwhile. */
export function DialogHost({children}: PropsWithChildren): ReactNode {
  const [open, setOpen] = useState(0);
  return (
    <View style={layout.fill}>
      <Portal.Host>
        <OpenDialogs value={setOpen}>
          <View collapsable={false} aria-hidden={open > 0} style={layout.fill}>
            {children}
          </View>
        </OpenDialogs>
      </Portal.Host>
    </View>
  );
}

export function DialogPortal({children}: PropsWithChildren): ReactNode {
  const setOpen = useSetOpenDialogs();
  useEffect(() => {
    setOpen(open => open + 1);
    return () => setOpen(open => open - 1);
  }, [setOpen]);
  return <Portal>{children}</Portal>;
}
