import { ScrollView, StyleSheet } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import { spacing } from '../theme/metrics';
import ScreenHeader from './ScreenHeader';

export default function ScrollScreen({ title, children }) {
  const contentStyle = useContentStyle();
  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
});
