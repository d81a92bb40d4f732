import { StyleSheet } from 'react-native';
import { radius, size } from '../theme/metrics';
import AppText from './AppText';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', color: 'onPrimary' },
  tonal: { fill: 'primaryContainer', color: 'primary' },
  danger: { fill: 'error', color: 'onPrimary' },
  text: { color: 'primary' },
};

export default function Button({
  label,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
}) {
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      fill={fill}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {isBusy && <Spinner label="Working" color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: size.button,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
