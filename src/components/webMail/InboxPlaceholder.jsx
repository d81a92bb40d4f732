import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import Row from '../Row';
import Spinner from '../Spinner';

const ROW_COUNT = 14;
const LINE_WIDTHS = [
  ['38%', '72%', '90%'],
  ['46%', '58%', '82%'],
  ['32%', '66%', '76%'],
];

/** Covers the sign-in pages with the outline of a message list. */
export default function InboxPlaceholder({ statusText }) {
  const { colors } = useTheme();
  const shapeColor = { backgroundColor: colors.border };
  return (
    <View style={[styles.placeholder, { backgroundColor: colors.card }]}>
      <Row
        role="status"
        leading={<Spinner label="Loading" />}
        title={statusText}
        titleVariant="caption"
        titleColor="textSecondary"
        style={styles.status}
      />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 0.8 * (1 - index / ROW_COUNT) }]}
        >
          <View style={[styles.avatar, shapeColor]} />
          <View style={styles.lines}>
            {LINE_WIDTHS[index % LINE_WIDTHS.length].map(width => (
              <View key={width} style={[styles.line, shapeColor, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', inset: 0, overflow: 'hidden' },
  status: { gap: 24, paddingLeft: 26 },
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: 14,
  },
  avatar: { width: 40, height: 40, borderRadius: radius.pill },
  lines: { flex: 1, gap: 10 },
  line: { height: 10, borderRadius: radius.pill },
});
