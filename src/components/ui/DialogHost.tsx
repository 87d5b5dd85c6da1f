import {
  createContext,
  Fragment,
  use,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

export type DialogRenderer = (closeDialog: () => void) => ReactNode;

const DialogContext = createContext<((renderDialog: DialogRenderer) => void) | null>(null);

interface DialogHostProps {
  /** False closes the open dialog. */
  isActive?: boolean;
}

/** Owns the dialog that any of `children` opens, so that the dialog outlives its row. */
export function DialogHost({
  isActive = true,
  children,
}: PropsWithChildren<DialogHostProps>): ReactNode {
  const [dialog, setDialog] = useState<{ id: number; element: ReactNode }>();
  const lastIdRef = useRef(0);
  const openDialog = useCallback((renderDialog: DialogRenderer) => {
    const id = (lastIdRef.current += 1);
    const closeDialog = (): void =>
      setDialog((current) => (current?.id === id ? undefined : current));
    setDialog({ id, element: renderDialog(closeDialog) });
  }, []);
  if (dialog && !isActive) setDialog(undefined);

  return (
    <DialogContext value={openDialog}>
      {children}
      {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
    </DialogContext>
  );
}

/**
 * Returns a function that opens a dialog on the enclosing `Screen` or `Dialog`. `renderDialog` runs
 * once, so the dialog's props remain what the user saw when opening it.
 */
export function useOpenDialog(): (renderDialog: DialogRenderer) => void {
  const openDialog = use(DialogContext);
  if (!openDialog) throw new Error('useOpenDialog requires an enclosing Screen or Dialog');
  return openDialog;
}
