import { useTheme } from '@react-navigation/native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export default function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="14 12 82 82">
      <Rect x={14} y={12} width={82} height={82} rx={19} fill={colors.brand} />
      <Rect x={24} y={38} width={54} height={40} rx={8} fill={colors.onBrand} />
      <Path
        d="M31 47l16.4 12.6a6 6 0 0 0 7.2 0L63 53.2"
        fill="none"
        stroke={colors.brand}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={74} cy={39} r={16} fill={colors.brand} />
      <Path
        d="M74 27.5a1.8 1.8 0 0 1 1.8 1.8v.6a7.6 7.6 0 0 1 5.8 7.4v4.2l2 2.6a1.2 1.2 0 0 1-1 1.9H65.4a1.2 1.2 0 0 1-1-1.9l2-2.6v-4.2a7.6 7.6 0 0 1 5.8-7.4v-.6a1.8 1.8 0 0 1 1.8-1.8zM71 47.6h6a3 3 0 0 1-6 0z"
        fill={colors.accent}
      />
    </Svg>
  );
}
