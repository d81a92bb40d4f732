import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import CoveredView from './CoveredView';

export const SheetCountContext = createContext(null);

export default function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <CoveredView isCovered={sheetCount > 0} style={styles.content}>
          {children}
        </CoveredView>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
