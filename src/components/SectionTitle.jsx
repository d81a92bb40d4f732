import { StyleSheet } from 'react-native';
import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 4, paddingTop: 2, paddingBottom: 6 },
});
