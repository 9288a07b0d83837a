import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type SetStateAction,
} from 'react';

/** The ids of the open sheets, from back to front, and their setter. */
type SheetStack = [string[], Dispatch<SetStateAction<string[]>>];

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Keeps the calling sheet on the stack while it is mounted. */
export function useSheetStackEntry(): { isCovered: boolean } {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) {
    throw new Error('useSheetStackEntry requires a SheetProvider');
  }
  const [sheetIds, setSheetIds] = sheetStack;
  const sheetId = useId();

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}
