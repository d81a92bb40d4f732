import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import MessageView from '../components/MessageView';
import EventList from '../components/reminders/EventList';
import EventSheet from '../components/reminders/EventSheet';
import RemindersBanner from '../components/reminders/RemindersBanner';
import ScreenHeader from '../components/ScreenHeader';
import Spinner from '../components/Spinner';
import { showToast } from '../components/ToastHost';
import { describeCheck } from '../data/checkText';
import { useAppStore } from '../hooks/useAppStore';
import { useClock } from '../hooks/useClock';
import { useServices } from '../hooks/useServices';
import { groupEventsByDay } from '../services/calendar/agenda';

const EMPTY_MESSAGE =
  'Meetings and appointments in the next 7\u00A0days will show up here.';

function getEmptyTitle(hasLoaded, isChecking) {
  if (hasLoaded) {
    return 'No upcoming events';
  }
  return isChecking ? 'Loading your calendar' : 'Your calendar has not loaded';
}

export default function RemindersScreen({ navigation }) {
  const { colors } = useTheme();
  const { webMail, runBackgroundCheck } = useServices();
  const events = useAppStore('calendar', state => state.events);
  const updatedAt = useAppStore('checks', state => state.calendarUpdatedAt);
  const isOnline = useAppStore('runtime', state => state.isOnline);
  const isFirstLoad = useAppStore(
    'runtime',
    state => state.isChecking && !updatedAt,
  );
  const clock = useClock();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [offlineEvent, setOfflineEvent] = useState(null);
  const days = groupEventsByDay(events, clock.now);

  async function refreshEvents() {
    setIsRefreshing(true);
    const outcome = await runBackgroundCheck({ trigger: 'manual' });
    setIsRefreshing(false);
    if (outcome.result !== 'checked') {
      showToast(describeCheck(outcome).title);
    }
  }

  function openWebMail(view) {
    webMail.showView(view);
    navigation.navigate('WebMail');
  }

  function openEvent(event) {
    if (isOnline) {
      openWebMail({ view: 'event', itemId: event.serverItemId });
    } else {
      setOfflineEvent(event);
    }
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshEvents}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.card}
    />
  );

  return (
    <>
      <ScreenHeader title="Reminders">
        <IconButton
          icon="refresh"
          label="Refresh"
          isBusy={isRefreshing}
          onPress={refreshEvents}
        />
      </ScreenHeader>
      <RemindersBanner />
      {days.length > 0 ? (
        <EventList
          days={days}
          updatedAt={updatedAt}
          clock={clock}
          refreshControl={refreshControl}
          onOpenEvent={openEvent}
        />
      ) : (
        <MessageView
          icon={updatedAt ? 'calendar-check-outline' : 'calendar-sync-outline'}
          title={getEmptyTitle(Boolean(updatedAt), isFirstLoad)}
          message={EMPTY_MESSAGE}
          refreshControl={refreshControl}
        >
          {isFirstLoad ? (
            <Spinner label="Loading" />
          ) : (
            <Button
              label="Open Calendar"
              variant="tonal"
              onPress={() => openWebMail({ view: 'calendar' })}
            />
          )}
        </MessageView>
      )}
      {offlineEvent && (
        <EventSheet
          event={offlineEvent}
          clock={clock}
          onClose={() => setOfflineEvent(null)}
        />
      )}
    </>
  );
}
