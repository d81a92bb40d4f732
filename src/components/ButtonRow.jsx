import { StyleSheet, View } from 'react-native';
import Button from './Button';

/** Buttons side by side, which stack when their labels do not fit. */
export default function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
