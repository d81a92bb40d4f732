import { useTheme } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../hooks/useServices';

/** A full screen that keeps a web view below `header`, clear of the keyboard and system bars. */
export default function WebViewContainer({ header, children }) {
  const { colors } = useTheme();
  const { platform } = useServices().adapters.deviceInfo;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized. The iOS web view adjusts itself.
      enabled={platform === 'android'}
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.card }]}
    >
      {header}
      <View
        style={[
          styles.fill,
          {
            marginLeft: insets.left,
            marginRight: insets.right,
            marginBottom: insets.bottom,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
