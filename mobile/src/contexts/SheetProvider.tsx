import {
  createContext,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';

import { DoubleTapGuard } from '../components/sheets/DoubleTapGuard';
import { createRequiredContext } from './createRequiredContext';

export type CloseSheet<Result> = (result?: Result) => void;

/** Shows a sheet, and resolves with its result when it closes: undefined if it is dismissed. */
type OpenSheet = <Result>(
  renderSheet: (close: CloseSheet<Result>) => ReactNode
) => Promise<Result | undefined>;

const [SheetContext, useOpenSheet] = createRequiredContext<OpenSheet>('Sheet');
const BehindSheetContext = createContext(false);

export { useOpenSheet };

export function useIsBehindSheet(): boolean {
  return useContext(BehindSheetContext);
}

/**
 * Shows sheets one at a time, as views above the screens. They are not native modals, because iOS
 * drops a picker or composer that is presented while a modal closes.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheets, setSheets] = useState<{ key: number; element: ReactNode }[]>([]);
  const nextKey = useRef(0);
  const [visibleSheet] = sheets;
  const hasSheet = visibleSheet !== undefined;

  const openSheet = useCallback<OpenSheet>((renderSheet) => {
    const key = nextKey.current++;
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const element = renderSheet((result) => {
        setSheets((current) => current.filter((sheet) => sheet.key !== key));
        resolve(result);
      });
      setSheets((current) => [...current, { key, element }]);
    });
  }, []);

  return (
    <SheetContext value={openSheet}>
      <View className="flex-1" aria-hidden={hasSheet} collapsable={false}>
        <BehindSheetContext value={hasSheet}>{children}</BehindSheetContext>
      </View>
      {visibleSheet && <Fragment key={visibleSheet.key}>{visibleSheet.element}</Fragment>}
      <DoubleTapGuard key={`guard ${visibleSheet?.key}`} />
    </SheetContext>
  );
}
