import AlertStatusCard from '../components/alertStatus/AlertStatusCard';
import Card from '../components/Card';
import LinkRow from '../components/LinkRow';
import OptionRow from '../components/OptionRow';
import ScrollScreen from '../components/ScrollScreen';
import Section from '../components/Section';
import CalendarSection from '../components/settings/CalendarSection';
import MailSection from '../components/settings/MailSection';
import OffTimeSection from '../components/settings/OffTimeSection';
import SignOutCard from '../components/settings/SignOutCard';
import { useAccount, useSetting } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { joinDetails } from '../utils/text';
import { getHost } from '../utils/url';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen({ navigation }) {
  const { updateSettings } = useServices();
  const account = useAccount();
  const appearance = useSetting('appearance');

  return (
    <ScrollScreen title="Settings">
      <AlertStatusCard onPress={() => navigation.navigate('AlertStatus')} />
      <Card>
        <LinkRow
          icon="account-circle-outline"
          title="Account"
          detail={joinDetails(account.username, getHost(account.serverUrl))}
          onPress={() => navigation.navigate('Account')}
        />
      </Card>
      <MailSection />
      <CalendarSection />
      <OffTimeSection />
      <Section title="App">
        <OptionRow
          icon="theme-light-dark"
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={value => updateSettings({ appearance: value })}
        />
      </Section>
      <SignOutCard />
    </ScrollScreen>
  );
}
