import { useTheme } from '@react-navigation/native';
import { Switch, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import MaterialSwitch from './MaterialSwitch';
import Row from './Row';

/** The whole row is the switch, for touch and for screen readers. */
export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const { platform } = useServices().adapters.deviceInfo;
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    >
      {platform === 'ios' ? (
        <View aria-hidden>
          <Switch
            value={isOn}
            onValueChange={onChange}
            trackColor={{ true: colors.primary }}
          />
        </View>
      ) : (
        <MaterialSwitch isOn={isOn} />
      )}
    </Row>
  );
}
