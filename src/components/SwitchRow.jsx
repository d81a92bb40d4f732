import { useTheme } from '@react-navigation/native';
import { Switch } from 'react-native';
import { useServices } from '../hooks/useServices';
import MaterialSwitch from './MaterialSwitch';
import Row from './Row';

/** A tap anywhere on the row changes the switch. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { platform } = useServices().adapters.deviceInfo;
  const toggleSwitch = () => onChange(!isOn);

  if (platform === 'ios') {
    return (
      <Row
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={toggleSwitch}
        {...rowProps}
      >
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
        />
      </Row>
    );
  }
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      onPress={toggleSwitch}
      {...rowProps}
    >
      <MaterialSwitch isOn={isOn} />
    </Row>
  );
}
