import { useTheme } from '@react-navigation/native';
import { Text } from 'react-native';
import { typography } from '../theme/metrics';

export default function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
