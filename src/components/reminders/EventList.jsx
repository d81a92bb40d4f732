import { SectionList, StyleSheet } from 'react-native';
import { CALENDAR_RANGE_DAYS } from '../../constants/settingLimits';
import { useContentStyle } from '../../hooks/useContentStyle';
import { formatTimeSince, getDayOffset } from '../../utils/dateFormatter';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import ListCardItem from '../ListCardItem';
import SectionTitle from '../SectionTitle';
import EventRow from './EventRow';

const DAY_NAMES = ['Today', 'Tomorrow'];

export default function EventList({
  days,
  updatedAt,
  clock,
  refreshControl,
  onOpenEvent,
}) {
  const contentStyle = useContentStyle();
  const { now, dateFormatter } = clock;
  const sections = days.map(({ day, events }) => ({
    key: String(day),
    title: joinDetails(
      DAY_NAMES[getDayOffset(day, now)],
      dateFormatter.formatDate(day),
    ),
    data: events,
  }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={event => event.serverItemId}
      renderSectionHeader={({ section }) => (
        <SectionTitle>{section.title}</SectionTitle>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} itemCount={section.data.length}>
          <EventRow
            event={item}
            clock={clock}
            onPress={() => onOpenEvent(item)}
          />
        </ListCardItem>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {joinDetails(
            `Next ${CALENDAR_RANGE_DAYS} days`,
            updatedAt && `updated ${formatTimeSince(updatedAt, now)}`,
          )}
        </AppText>
      }
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      windowSize={3}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  footer: { textAlign: 'center' },
});
