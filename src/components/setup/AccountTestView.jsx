import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useBackHandler } from '../../hooks/useBackHandler';
import { usePageState } from '../../hooks/usePageState';
import { useServices } from '../../hooks/useServices';
import CoveredView from '../CoveredView';
import HostBanner from '../HostBanner';
import IconButton from '../IconButton';
import MailWebView from '../MailWebView';
import ScreenHeader from '../ScreenHeader';
import WebViewContainer from '../WebViewContainer';
import TestSheet from './TestSheet';

function failPage(page) {
  page.failSignIn('crashed');
}

/**
 * Runs Setup's Test around the form in `children`. The web view lies behind the
 * form at full size, because the page script fills only fields that are laid out.
 */
export default function AccountTestView({ children }) {
  const { colors } = useTheme();
  const { store, cancelTest } = useServices().accountTest;
  const testState = useStore(store);
  const { page, stage } = testState;
  const pageState = usePageState(page);
  const [requestedPage, setRequestedPage] = useState(null);
  const isShownOnRequest =
    pageState.phase === 'signingIn' && requestedPage === page;
  const isPageShown = pageState.phase === 'userAction' || isShownOnRequest;
  const hideAction = {
    label: 'Hide page',
    onPress: () => setRequestedPage(null),
  };

  useBackHandler(() => {
    cancelTest();
    return true;
  }, isPageShown);

  return (
    <>
      {page && (
        <CoveredView isCovered={!isPageShown} style={StyleSheet.absoluteFill}>
          <WebViewContainer
            header={
              isPageShown && (
                <>
                  <ScreenHeader
                    title="Finish signing in"
                    leading={
                      <IconButton
                        icon="close"
                        label="Cancel"
                        onPress={cancelTest}
                      />
                    }
                  />
                  <HostBanner
                    origin={pageState.pageOrigin}
                    action={isShownOnRequest && hideAction}
                  />
                </>
              )
            }
          >
            <MailWebView page={page} onProcessEnd={failPage} />
          </WebViewContainer>
        </CoveredView>
      )}
      <View
        style={[
          styles.form,
          { backgroundColor: colors.background },
          isPageShown && styles.hidden,
        ]}
      >
        {children}
      </View>
      {stage !== null && !isPageShown && (
        <TestSheet
          testState={testState}
          pageState={pageState}
          onShowPage={() => setRequestedPage(page)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  hidden: { display: 'none' },
});
