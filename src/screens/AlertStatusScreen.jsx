import AlertStatusCard from '../components/alertStatus/AlertStatusCard';
import CheckHistory from '../components/alertStatus/CheckHistory';
import PreconditionList from '../components/alertStatus/PreconditionList';
import ButtonRow from '../components/ButtonRow';
import ScrollScreen from '../components/ScrollScreen';
import { showToast } from '../components/ToastHost';
import { useAlertActions } from '../hooks/useAlertActions';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { canShowAlerts } from '../services/settings/permissions';

export default function AlertStatusScreen() {
  const { mailAlerts } = useServices();
  const { checkNow } = useAlertActions();
  const isChecking = useAppStore('runtime', state => state.isChecking);
  const isAllowed = useAppStore('runtime', state =>
    canShowAlerts(state.permissions, 'mail'),
  );

  async function sendTestAlert() {
    await mailAlerts.sendTestAlert();
    showToast(
      isAllowed ? 'Test alert sent' : 'Your phone blocked the test alert',
    );
  }

  return (
    <ScrollScreen title="Alert status">
      <AlertStatusCard />
      <PreconditionList />
      <ButtonRow
        buttons={[
          { label: 'Check now', isBusy: isChecking, onPress: checkNow.run },
          {
            label: 'Send test alert',
            variant: 'tonal',
            onPress: sendTestAlert,
          },
        ]}
      />
      <CheckHistory />
    </ScrollScreen>
  );
}
