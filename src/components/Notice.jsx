import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

/** Says what went wrong. `action` is the next step, as `{ label, onPress }`. */
export default function Notice({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  isInCard = false,
}) {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        isInCard && styles.inCard,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.text}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.control,
  },
  inCard: { marginHorizontal: 12, marginBottom: 12 },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
});
