import { useNavigation } from '@react-navigation/native';
import { describeWebMailFailure } from '../../data/pageFailureText';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import MessageView from '../MessageView';

export default function PageFailure({ cause, onRetry }) {
  const navigation = useNavigation();
  const { webMail } = useServices();
  const { nextStep, ...text } = describeWebMailFailure(cause);
  const buttonsByStep = {
    retry: { label: 'Retry', onPress: onRetry },
    signIn: { label: 'Sign in', onPress: webMail.signIn },
    openAccount: {
      label: 'Enter password',
      onPress: () => navigation.navigate('Account'),
    },
  };

  return (
    <MessageView {...text}>
      <Button {...buttonsByStep[nextStep]} />
      {nextStep === 'retry' && (
        <Button
          label="Open Reminders"
          variant="text"
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
    </MessageView>
  );
}
