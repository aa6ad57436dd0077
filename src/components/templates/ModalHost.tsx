import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '@hooks/useRequiredContext';
import { layoutStyles } from '@styles/layout';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws each `ModalPortal` above `children`, and meanwhile hides `children` from screen readers. */
export function ModalHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);

  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

/** Its content shows only while its screen has the focus, so a link never opens under a dialog. */
export function ModalPortal({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactElement | null {
  const setModalCount = useRequiredContext(SetModalCountContext, 'SetModalCountContext');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isVisible || !isFocused) {
      return undefined;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isVisible, isFocused, setModalCount]);

  return isFocused ? <Portal>{children}</Portal> : null;
}
