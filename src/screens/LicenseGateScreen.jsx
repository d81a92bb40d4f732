import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Logo from '../components/Logo';
import MessageView from '../components/MessageView';
import Spinner from '../components/Spinner';
import { useAppStore } from '../hooks/useAppStore';
import { useContentStyle } from '../hooks/useContentStyle';
import { useServices } from '../hooks/useServices';

export default function LicenseGateScreen() {
  const { verifyLicense } = useServices();
  const hasFailed = useAppStore(
    'runtime',
    state => state.licenseStatus === 'failed',
  );
  const contentStyle = useContentStyle();

  if (hasFailed) {
    return (
      <>
        <MessageView
          icon="shield-alert-outline"
          tone="warning"
          title="This copy could not be verified"
          message="Check your connection and try again. If this keeps happening, install Postbell from the store."
        />
        <View style={contentStyle}>
          <Button label="Retry" onPress={verifyLicense} />
        </View>
      </>
    );
  }
  return (
    <View style={styles.checking}>
      <Logo size={96} />
      <AppText role="heading" variant="headline" style={styles.name}>
        Postbell
      </AppText>
      <Spinner label="Verifying this copy" />
    </View>
  );
}

const styles = StyleSheet.create({
  checking: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: 20, marginBottom: 40 },
});
