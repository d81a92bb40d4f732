import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import DownloadCard from './DownloadCard';

export default function DownloadList() {
  const { downloads } = useStore(useServices().downloads.store);
  return (
    <View style={styles.list}>
      {downloads.map(download => (
        <DownloadCard key={download.id} download={download} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    bottom: spacing.page,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
