import { useTheme } from '@react-navigation/native';
import moment from 'moment';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import {
  findMeetingLink,
  formatLocation,
} from '../../services/calendar/meetingLink';
import { radius, size, spacing } from '../../theme/metrics';
import { formatTimeUntil } from '../../utils/dateFormatter';
import { formatSubject } from '../../utils/text';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon from '../Icon';
import Touchable from '../Touchable';

const COUNTDOWN_MIN = 60;
const MARKER_WIDTH = 3;

function getCountdown(event, now) {
  if (
    event.allDay ||
    moment(event.start).diff(now, 'minutes') >= COUNTDOWN_MIN
  ) {
    return null;
  }
  return moment(event.start).isAfter(now)
    ? formatTimeUntil(event.start, now)
    : 'Now';
}

function Detail({ icon, text }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={15} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.fill}
      >
        {text}
      </AppText>
    </View>
  );
}

export default function EventRow({ event, clock, onPress }) {
  const { colors } = useTheme();
  const { adapters, links } = useServices();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  const { now, dateFormatter } = clock;
  const subject = formatSubject(event.subject);
  const meetingLink = findMeetingLink(event.location);
  const countdown = getCountdown(event, now);
  const timeWidth =
    (adapters.deviceInfo.getLocale().uses24HourClock ? 52 : 74) * fontScale;

  return (
    <View>
      <Touchable onPress={onPress} style={styles.row}>
        <View style={{ width: timeWidth }}>
          <AppText variant="bodyStrong">
            {event.allDay ? 'All day' : dateFormatter.formatTime(event.start)}
          </AppText>
          {!event.allDay && (
            <AppText variant="caption" color="textSecondary">
              {dateFormatter.formatTime(event.end)}
            </AppText>
          )}
        </View>
        <View
          style={[
            styles.marker,
            { backgroundColor: countdown ? colors.accent : colors.primary },
          ]}
        />
        <View style={styles.fill}>
          <View style={isCompact ? styles.stackedHeading : styles.heading}>
            <AppText
              variant="bodyStrong"
              numberOfLines={3}
              style={styles.subject}
            >
              {subject}
            </AppText>
            {countdown && (
              <View style={!isCompact && styles.countdown}>
                <Chip icon="clock-outline" tone="warning" label={countdown} />
              </View>
            )}
          </View>
          {event.location !== '' && (
            <Detail
              icon={meetingLink ? 'link-variant' : 'map-marker-outline'}
              text={formatLocation(event.location)}
            />
          )}
          {moment(event.reminderAt).isAfter(now) && (
            <Detail
              icon="bell-outline"
              text={`Alert at ${dateFormatter.formatTime(event.reminderAt)}`}
            />
          )}
        </View>
      </Touchable>
      {meetingLink && (
        <Touchable
          aria-label={`Join ${subject}`}
          onPress={() => links.openExternally(meetingLink)}
          style={[
            styles.join,
            {
              marginLeft:
                spacing.page + timeWidth + MARKER_WIDTH + 2 * spacing.gap,
            },
          ]}
        >
          <Chip icon="video-outline" tone="primary" label="Join" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: size.row,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  marker: { width: MARKER_WIDTH, borderRadius: radius.pill },
  fill: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  stackedHeading: { alignItems: 'flex-start', gap: 4, marginBottom: 2 },
  subject: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  countdown: { marginVertical: -3 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  join: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: size.touchTarget,
    marginTop: -16,
    marginBottom: 4,
    borderRadius: radius.pill,
  },
});
