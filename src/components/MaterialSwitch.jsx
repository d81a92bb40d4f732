import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../theme/metrics';

const THUMB_TRAVEL = 20;

/** Draws a Material 3 switch, since React Native's Android switch has the older shape. */
export default function MaterialSwitch({ isOn }) {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) },
      ],
    }),
    [isOn],
  );
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.card }, thumbPosition]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
