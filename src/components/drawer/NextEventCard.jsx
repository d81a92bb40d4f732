import { StyleSheet } from 'react-native';
import { formatEventSummary } from '../../services/alerts/reminderAlert';
import { radius, spacing } from '../../theme/metrics';
import { formatTimeUntil } from '../../utils/dateFormatter';
import { formatSubject, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function NextEventCard({ event, clock, onPress }) {
  return (
    <Touchable fill="background" onPress={onPress} style={styles.card}>
      <AppText variant="label" color="textSecondary">
        {joinDetails('Up next', formatTimeUntil(event.start, clock.now))}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {formatSubject(event.subject)}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {formatEventSummary(event, clock.dateFormatter)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
  },
});
