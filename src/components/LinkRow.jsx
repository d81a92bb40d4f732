import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A row that opens a screen or a sheet, with an optional current `value`. */
export default function LinkRow({ value, ...rowProps }) {
  return (
    <Row {...rowProps}>
      <View style={styles.trailing}>
        {Boolean(value) && (
          <AppText variant="caption" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
        <Icon name="chevron-right" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '45%',
    marginRight: -4,
  },
  value: { flexShrink: 1, textAlign: 'right' },
});
