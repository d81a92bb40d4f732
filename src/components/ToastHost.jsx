import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, shadow, size, spacing } from '../theme/metrics';
import AppText from './AppText';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 80;

export function showToast(text) {
  Toast.show({
    text1: text,
    visibilityTime: Math.max(
      MIN_DURATION_MS,
      text.length * DURATION_PER_CHARACTER_MS,
    ),
  });
}

function ToastMessage({ text }) {
  const { colors } = useTheme();
  useAnnouncement(text);
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <AppText variant="caption" color="card">
        {text}
      </AppText>
    </View>
  );
}

const toastRenderers = {
  default: ({ text1 }) => <ToastMessage text={text1} />,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={toastRenderers}
      position="bottom"
      bottomOffset={insets.bottom + 24}
      showProgressBar={false}
      useModal={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: size.contentWidth,
    marginHorizontal: spacing.page,
    paddingHorizontal: spacing.page,
    paddingVertical: 14,
    borderRadius: radius.control,
    boxShadow: shadow.floating,
  },
});
