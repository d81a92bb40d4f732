import { StyleSheet } from 'react-native';
import { radius, size } from '../theme/metrics';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color = 'text',
  isBusy = false,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={styles.button}
      {...touchableProps}
    >
      {isBusy ? (
        <Spinner label="Working" />
      ) : (
        <Icon name={icon} color={color} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.pill,
  },
});
