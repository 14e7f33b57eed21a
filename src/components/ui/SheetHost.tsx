import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Lets a `Sheet` update the number of open sheets. */
export const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <BottomSheetModalProvider>
      {/* Never flattened, so that hiding it does not move the native stack to another parent. */}
      <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
        <SheetCountContext value={setOpenSheetCount}>{children}</SheetCountContext>
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
