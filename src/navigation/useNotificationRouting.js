import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

/** Opens the destination of a notification tap. It runs behind the license gate. */
export function useNotificationRouting() {
  const navigation = useNavigation();
  const { stores, webMail, links } = useServices();
  const destination = useAppStore('runtime', state => state.pendingDestination);

  useEffect(() => {
    if (!destination) {
      return;
    }
    stores.runtime.setState({ pendingDestination: null });
    if (destination.name === 'meeting') {
      links.openExternally(destination.meetingLink);
    } else if (destination.name === 'account') {
      navigation.navigate('Account');
    } else {
      webMail.showView({ view: destination.name });
      navigation.navigate('Main', { screen: 'WebMail' }, { pop: true });
    }
  }, [destination, navigation, stores, webMail, links]);
}
