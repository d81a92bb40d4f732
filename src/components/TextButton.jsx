import { StyleSheet } from 'react-native';
import { radius, size } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** A small action inside a row or notice. Its text lines up with the content around it. */
export default function TextButton({
  label,
  accessibleName = label,
  onPress,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
});
