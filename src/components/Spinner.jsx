import { useTheme } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

export default function Spinner({ label, color = 'primary' }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} />;
}
