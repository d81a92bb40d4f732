import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import AccountForm from '../components/setup/AccountForm';
import AccountTestView from '../components/setup/AccountTestView';
import DiscardGuard from '../components/setup/DiscardGuard';
import { showToast } from '../components/ToastHost';
import { describeEraseFailure } from '../data/eraseFailureText';
import { useAccount } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';

function getDefaultValues(account) {
  return {
    serverAddress:
      account?.serverUrl.replace(/^https:\/\/|\/owa\/$/g, '') ?? '',
    signInType: account?.signInType ?? 'standard',
    username: account?.username ?? '',
    password: '',
    autoLogin: account?.autoLogin ?? true,
  };
}

/** First-run Setup, and the same form as Settings › Account. */
export default function SetupScreen({ navigation, route }) {
  const { accountTest, accountEraser, parseAccountInput } = useServices();
  const account = useAccount();
  const isEditing = route.name === 'Account';
  const form = useForm({
    defaultValues: getDefaultValues(account),
    resolver: parseAccountInput,
  });
  const [failure, setFailure] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, dirtyFields } = form.formState;
  // Deleting the saved password needs neither the password nor a connection.
  const isOnlyDisablingAutoLogin =
    Boolean(account?.autoLogin) &&
    Object.keys(dirtyFields).join() === 'autoLogin';

  useEffect(() => {
    if (isSaved && isEditing) {
      navigation.popTo('Main', { screen: 'WebMail' });
    }
  }, [isSaved, isEditing, navigation]);

  useEffect(() => accountTest.cancelTest, [accountTest]);

  async function testAccount(input) {
    setFailure(null);
    const result = await accountTest.runTest(input);
    if (!result.failure) {
      setIsSaved(true);
      if (result.failedSteps.length > 0) {
        showToast(describeEraseFailure(result.failedSteps));
      }
    } else if (result.failure.cause !== 'cancelled') {
      setFailure(result.failure);
    }
  }

  async function disableAutoLogin() {
    try {
      await accountEraser.disableAutoLogin();
      form.reset(form.getValues());
      showToast('Auto login is off, and your saved password is deleted');
    } catch {
      setFailure({ cause: 'deviceError' });
    }
  }

  return (
    <AccountTestView>
      <AccountForm
        form={form}
        isEditing={isEditing}
        failure={failure}
        submitLabel={isOnlyDisablingAutoLogin ? 'Turn off auto login' : 'Test'}
        onSubmit={
          isOnlyDisablingAutoLogin
            ? disableAutoLogin
            : form.handleSubmit(testAccount)
        }
      />
      {isEditing && <DiscardGuard hasChanges={isDirty && !isSaved} />}
    </AccountTestView>
  );
}
