import { createContext, useCallback, useState } from 'react';

/** Counts a modal as open until the returned function is called. */
type RegisterModal = () => () => void;

export const RegisterModalContext = createContext<RegisterModal | undefined>(undefined);

/**
 * For a container that a rotation would unmount, together with an open modal and the text typed into it.
 * The container provides registerModal through RegisterModalContext, and keeps its layout while isModalOpen.
 */
export function useModalTracker(): { isModalOpen: boolean; registerModal: RegisterModal } {
  const [openModalCount, setOpenModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, []);
  return { isModalOpen: openModalCount > 0, registerModal };
}
