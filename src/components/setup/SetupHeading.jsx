import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from '../AppText';
import Logo from '../Logo';

export default function SetupHeading() {
  return (
    <View style={styles.heading}>
      <Logo size={52} />
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          Set up your mail
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Works with Exchange 2016 web mail
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
