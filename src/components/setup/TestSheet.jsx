import { useServices } from '../../hooks/useServices';
import { getHost } from '../../utils/url';
import AppText from '../AppText';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Notice from '../Notice';
import Row from '../Row';
import Sheet from '../Sheet';
import TestSteps from './TestSteps';

/** The progress of Setup's Test, and the two questions that it can ask. */
export default function TestSheet({ testState, pageState, onShowPage }) {
  const { cancelTest, continueWithoutAlerts } = useServices().accountTest;
  const serverHost = getHost(testState.serverUrl);
  const cancelButton = {
    label: 'Cancel',
    variant: 'text',
    onPress: cancelTest,
  };

  if (pageState.phase === 'confirmOrigin') {
    return (
      <Sheet
        requiresAnswer
        title="Is this your company's sign-in page?"
        onClose={cancelTest}
      >
        <Card>
          <Row
            icon="domain"
            iconColor="primary"
            title={getHost(pageState.unconfirmedOrigin)}
            titleVariant="bodyStrong"
          />
        </Card>
        <AppText color="textSecondary">
          {serverHost} sent you there. Continue only if you know this name,
          because it will receive your username and password.
        </AppText>
        <ButtonRow
          buttons={[
            {
              label: 'Yes, sign in there',
              onPress: testState.page.confirmOrigin,
            },
            cancelButton,
          ]}
        />
      </Sheet>
    );
  }
  if (testState.stage === 'blocked') {
    return (
      <Sheet
        requiresAnswer
        title="You are signed in"
        subtitle={serverHost}
        onClose={continueWithoutAlerts}
      >
        <Notice
          icon="bell-off-outline"
          title="Alerts are off for this account"
          message="Your server blocks background checks, so Postbell can't alert you to mail or meetings. You can still read and write mail."
        />
        <ButtonRow
          buttons={[
            { label: 'Open Web Mail', onPress: continueWithoutAlerts },
            cancelButton,
          ]}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      requiresAnswer
      title="Testing your account"
      subtitle={serverHost}
      onClose={cancelTest}
    >
      <TestSteps testState={testState} pageState={pageState} />
      <ButtonRow
        buttons={[
          { label: 'Show page', variant: 'tonal', onPress: onShowPage },
          cancelButton,
        ]}
      />
    </Sheet>
  );
}
