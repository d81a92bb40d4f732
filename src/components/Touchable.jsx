import { useTheme } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';

/**
 * A Pressable with the app's pressed and disabled states. `fill` names its
 * background colour. `onPress` receives no event.
 */
export default function Touchable({
  role = 'button',
  fill,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const pressedStyle = fill
    ? styles.pressedFill
    : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        { backgroundColor: colors[fill] },
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressedFill: { opacity: 0.78 },
  disabled: { opacity: 0.5 },
});
