import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getProductName } from '../../services/account/serverVersion';
import Icon from '../Icon';
import Row from '../Row';
import SheetRows from '../SheetRows';
import Spinner from '../Spinner';

function getSteps({ stage, autoLogin }, { hasLoadedPage, version }) {
  const isSignedIn = stage !== 'signIn';
  const isReached = isSignedIn || hasLoadedPage;
  const steps = [
    {
      title: isReached ? 'Server reached' : 'Reaching the server',
      isDone: isReached,
      isActive: true,
    },
    {
      title: version
        ? `${getProductName(version)} found`
        : 'Checking the version',
      isDone: isSignedIn || Boolean(version),
    },
    {
      title: isSignedIn ? 'Signed in' : 'Signing in',
      isDone: isSignedIn,
      isActive: isReached,
    },
  ];
  const trialStep = {
    title: 'Trying a background check',
    isActive: isSignedIn,
  };
  return autoLogin ? [...steps, trialStep] : steps;
}

function StepIndicator({ isDone, isActive }) {
  if (isDone) {
    return <Icon name="check-circle" color="success" />;
  }
  return isActive ? (
    <Spinner label="In progress" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
}

export default function TestSteps({ testState, pageState }) {
  const steps = getSteps(testState, pageState);
  useAnnouncement(steps.find(step => step.isActive && !step.isDone)?.title);
  return (
    <SheetRows>
      {steps.map((step, index) => (
        <Row
          key={index}
          leading={
            <View style={styles.indicator}>
              <StepIndicator {...step} />
            </View>
          }
          title={step.title}
          titleColor={step.isDone || step.isActive ? 'text' : 'textSecondary'}
          style={styles.step}
        />
      ))}
    </SheetRows>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 44 },
  indicator: { alignItems: 'center', width: 22 },
});
