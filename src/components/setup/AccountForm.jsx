import { useEffect, useRef } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeSetupFailure } from '../../data/pageFailureText';
import { useContentStyle } from '../../hooks/useContentStyle';
import { size, spacing } from '../../theme/metrics';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Notice from '../Notice';
import ScreenHeader from '../ScreenHeader';
import AccountFields from './AccountFields';
import SetupHeading from './SetupHeading';

export default function AccountForm({
  form,
  isEditing,
  failure,
  submitLabel,
  onSubmit,
}) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const contentStyle = useContentStyle();
  const scrollViewRef = useRef(null);
  const failureText = failure && describeSetupFailure(failure);

  useEffect(() => {
    if (failure) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [failure]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isEditing && { paddingTop: insets.top }]}
    >
      {isEditing && <ScreenHeader title="Account" />}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {!isEditing && <SetupHeading />}
        {failureText && (
          <Notice
            tone="error"
            title={failureText.title}
            message={failureText.message}
          />
        )}
        <AccountFields
          form={form}
          highlightedField={failureText?.field}
          passwordHint={
            isEditing ? 'Enter it again to test your account' : undefined
          }
          onSubmit={onSubmit}
        />
        <View
          style={[styles.footer, width <= size.contentWidth && styles.atBottom]}
        >
          <Button label={submitLabel} onPress={onSubmit} />
          <View style={styles.privacyNote}>
            <Icon name="lock-outline" size={16} />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.privacyText}
            >
              Your password goes only to your own server
            </AppText>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap },
  footer: { gap: spacing.gap },
  atBottom: { marginTop: 'auto' },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  privacyText: { flexShrink: 1, fontSize: 13 },
});
