import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, size } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

const TARGET_PADDING = 3;

/** A radio or checkbox drawn as a filled shape, slightly smaller than its touch target. */
export default function ToggleButton({
  label,
  isOn,
  cornerRadius = radius.control,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-checked={isOn}
      fill="transparent"
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.shape,
          {
            borderRadius: cornerRadius - TARGET_PADDING,
            backgroundColor: isOn ? colors.primary : colors.primaryContainer,
          },
        ]}
      >
        <AppText variant="label" color={isOn ? 'onPrimary' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    padding: TARGET_PADDING,
  },
  shape: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
