import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

/** Lines the content of rows up with a sheet's title. */
export default function SheetRows(viewProps) {
  return <View style={styles.rows} {...viewProps} />;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.page, marginVertical: -6 },
});
