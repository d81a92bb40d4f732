import { useState } from 'react';
import { useController } from 'react-hook-form';
import Card from '../Card';
import IconButton from '../IconButton';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';
import SignInTypeField from './SignInTypeField';

export default function AccountFields({
  form,
  highlightedField,
  passwordHint,
  onSubmit,
}) {
  const { control, setFocus } = form;
  const autoLogin = useController({ control, name: 'autoLogin' }).field;
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  return (
    <>
      <TextField
        control={control}
        name="serverAddress"
        label="Server web address"
        hint="The address you use for web mail in a browser"
        placeholder="mail.company.com"
        isHighlighted={highlightedField === 'serverAddress'}
        inputMode="url"
        autoComplete="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('username')}
      />
      <SignInTypeField control={control} />
      {/* The email keyboard has no backslash on iOS. */}
      <TextField
        control={control}
        name="username"
        label="Username"
        placeholder="domain\user or email address"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint={passwordHint}
        isHighlighted={highlightedField === 'password'}
        secureTextEntry={!isPasswordShown}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      >
        <IconButton
          icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
          label={isPasswordShown ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsPasswordShown(!isPasswordShown)}
        />
      </TextField>
      <Card>
        <SwitchRow
          title="Save password / auto login"
          detail="Needed for mail alerts and reminders"
          isOn={autoLogin.value}
          onChange={autoLogin.onChange}
        />
      </Card>
    </>
  );
}
