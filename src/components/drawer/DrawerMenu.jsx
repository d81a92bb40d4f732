import { useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore } from '../../hooks/useAppStore';
import { useClock } from '../../hooks/useClock';
import {
  getNextEvent,
  getUpcomingEvents,
} from '../../services/calendar/agenda';
import { radius } from '../../theme/metrics';
import AppText from '../AppText';
import Row from '../Row';
import DrawerHeader from './DrawerHeader';
import NextEventCard from './NextEventCard';

const PADDING = 12;
const ITEMS = [
  { routeName: 'WebMail', title: 'Web Mail', icon: 'email-outline' },
  { routeName: 'Reminders', title: 'Reminders', icon: 'bell-outline' },
  { routeName: 'Settings', title: 'Settings', icon: 'cog-outline' },
  { routeName: 'About', title: 'About', icon: 'information-outline' },
];

export default function DrawerMenu({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const events = useAppStore('calendar', calendar => calendar.events);
  const clock = useClock();
  const eventCount = getUpcomingEvents(events, clock.now).length;
  const nextEvent = getNextEvent(events, clock.now);

  function openScreen(routeName) {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <DrawerHeader />
      <View
        style={[
          styles.body,
          {
            paddingLeft: insets.left + PADDING,
            paddingBottom: insets.bottom + PADDING,
          },
        ]}
      >
        <View role="navigation" aria-label="Menu">
          {ITEMS.map(({ routeName, title, icon }) => {
            const isCurrent = state.routes[state.index].name === routeName;
            return (
              <Row
                key={routeName}
                accessibilityState={{ selected: isCurrent }}
                fill={isCurrent ? 'primaryContainer' : undefined}
                icon={icon}
                iconColor={isCurrent ? 'primary' : 'textSecondary'}
                title={title}
                titleVariant="bodyStrong"
                titleColor={isCurrent ? 'primary' : 'text'}
                onPress={() => openScreen(routeName)}
                style={styles.item}
              >
                {routeName === 'Reminders' && eventCount > 0 && (
                  <AppText variant="label" color="textSecondary">
                    {eventCount}
                  </AppText>
                )}
              </Row>
            );
          })}
        </View>
        {nextEvent && (
          <NextEventCard
            event={nextEvent}
            clock={clock}
            onPress={() => openScreen('Reminders')}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: PADDING,
    padding: PADDING,
  },
  item: { borderRadius: radius.control },
});
