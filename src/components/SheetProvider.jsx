import { PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import CoveredView from './CoveredView';

export const SheetCountContext = createContext(null);

export default function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PortalProvider>
        <CoveredView isCovered={sheetCount > 0} style={styles.content}>
          {children}
        </CoveredView>
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
