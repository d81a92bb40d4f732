import { useTheme } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { size, spacing } from '../theme/metrics';
import Row from './Row';
import TextButton from './TextButton';
import { StyleSheet } from 'react-native';

/** A strip below the top bar. `action` is `{ label, onPress }`. */
export default function Banner({ icon, tone = 'warning', text, action }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <Row
      role="status"
      icon={icon}
      iconColor={tone}
      title={text}
      titleVariant="caption"
      style={[
        styles.banner,
        {
          paddingLeft: spacing.page + insets.left,
          paddingRight: spacing.page + insets.right,
          backgroundColor: colors[`${tone}Container`],
        },
      ]}
    >
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.touchTarget, paddingVertical: 0 },
});
