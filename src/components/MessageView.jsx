import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import IconBadge from './IconBadge';

// In landscape the icon would push the buttons off the screen.
const MIN_HEIGHT_FOR_ICON = 480;

/** An empty or error state that fills its screen. `children` are its buttons. */
export default function MessageView({
  icon,
  tone = 'primary',
  title,
  message,
  refreshControl,
  children,
}) {
  const { height } = useWindowDimensions();
  useAnnouncement(tone === 'primary' ? null : `${title}. ${message}`);
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
    >
      {height >= MIN_HEIGHT_FOR_ICON && (
        <IconBadge icon={icon} tone={tone} size={96} />
      )}
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 28,
    paddingTop: 8,
    paddingBottom: 28,
  },
  title: { marginTop: 20, textAlign: 'center' },
  message: { maxWidth: 340, marginTop: 10, textAlign: 'center' },
  buttons: { gap: 6, minWidth: 156, marginTop: 20 },
});
