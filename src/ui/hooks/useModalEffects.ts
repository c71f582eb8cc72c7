import { createContext, useContext, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

/** Receives 1 when a sheet or dialog opens, and -1 when it closes. */
export const ModalCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

/** While a sheet or dialog is open, the keyboard is closed and screen readers stay inside it. */
export function useModalEffects(isOpen: boolean, title: string) {
  const changeModalCount = useContext(ModalCountContext);
  useAnnouncement(isOpen ? title : undefined);

  useEffect(() => {
    if (!isOpen) return;
    // The keyboard would cover the buttons.
    Keyboard.dismiss();
    changeModalCount(1);
    return () => changeModalCount(-1);
  }, [changeModalCount, isOpen]);
}
