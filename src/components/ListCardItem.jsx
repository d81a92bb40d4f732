import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import Divider from './Divider';

/** One item's share of a card, for virtualised lists, which cannot wrap their items. */
export default function ListCardItem({ index, itemCount, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
