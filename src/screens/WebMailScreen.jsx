import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused, useTheme } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Banner from '../components/Banner';
import CoveredView from '../components/CoveredView';
import HostBanner from '../components/HostBanner';
import IconButton from '../components/IconButton';
import MailWebView from '../components/MailWebView';
import ProgressBar from '../components/ProgressBar';
import ScreenHeader from '../components/ScreenHeader';
import { showToast } from '../components/ToastHost';
import AlertChip from '../components/webMail/AlertChip';
import DownloadList from '../components/webMail/DownloadList';
import InboxPlaceholder from '../components/webMail/InboxPlaceholder';
import MailLinkSheet from '../components/webMail/MailLinkSheet';
import PageFailure from '../components/webMail/PageFailure';
import WebViewContainer from '../components/WebViewContainer';
import { useAppStore } from '../hooks/useAppStore';
import { useBackHandler } from '../hooks/useBackHandler';
import { useMailAlertClearing } from '../hooks/useMailAlertClearing';
import { usePageState } from '../hooks/usePageState';
import { useServices } from '../hooks/useServices';
import { getHost } from '../utils/url';

function reportLinkFailure(state, previousState) {
  if (state.failureCount > previousState.failureCount) {
    showToast('No app on this phone opens that link');
  }
}

export default function WebMailScreen() {
  const { colors } = useTheme();
  const { webMail, links, foreground } = useServices();
  const { page } = useStore(webMail.store);
  const {
    phase = 'signingIn',
    pageOrigin,
    progress = 0,
    failureCause,
  } = usePageState(page);
  const isOnline = useAppStore('runtime', state => state.isOnline);
  const isAuthFailed = useAppStore(
    'account',
    state => state.account?.status === 'authFailed',
  );
  const isFocused = useIsFocused();
  const isDrawerClosed = useDrawerStatus() === 'closed';
  const shownFailure = isAuthFailed ? 'rejected' : failureCause;
  const isPageShown = !shownFailure && phase !== 'signingIn';
  // A federated sign-out continues through further redirects.
  const isPageMounted = page && (!shownFailure || shownFailure === 'signedOut');

  useEffect(() => webMail.startWebMail(), [webMail]);
  useEffect(() => links.store.subscribe(reportLinkFailure), [links]);
  useMailAlertClearing(phase === 'inbox');
  useBackHandler(
    () => page.goBack(),
    isPageShown && isFocused && isDrawerClosed,
  );

  async function confirmConnection() {
    const isConnected = await foreground.refreshConnection();
    if (!isConnected) {
      showToast('Still offline');
    }
    return isConnected;
  }

  async function reloadPage() {
    if (await confirmConnection()) {
      webMail.reloadPage();
    }
  }

  const header = (
    <>
      <ScreenHeader title="Web Mail">
        <AlertChip />
        <IconButton icon="refresh" label="Reload" onPress={reloadPage} />
      </ScreenHeader>
      {isPageShown && !isOnline && (
        <Banner
          icon="cloud-off-outline"
          text="Offline, showing last page"
          action={{ label: 'Retry', onPress: confirmConnection }}
        />
      )}
      {phase === 'userAction' && <HostBanner origin={pageOrigin} />}
    </>
  );

  return (
    <WebViewContainer header={header}>
      <CoveredView isCovered={!isPageShown} style={styles.page}>
        {isPageMounted && (
          <MailWebView page={page} onProcessEnd={webMail.handleProcessEnd} />
        )}
      </CoveredView>
      {shownFailure && (
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        >
          <PageFailure cause={shownFailure} onRetry={reloadPage} />
        </View>
      )}
      {!shownFailure && phase === 'signingIn' && (
        <InboxPlaceholder
          statusText={
            pageOrigin ? `Signing in at ${getHost(pageOrigin)}` : 'Signing in'
          }
        />
      )}
      {!shownFailure && progress < 1 && (
        <ProgressBar
          label="Loading page"
          progress={progress}
          style={styles.progress}
        />
      )}
      <DownloadList />
      <MailLinkSheet />
    </WebViewContainer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
