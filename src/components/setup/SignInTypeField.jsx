import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import AppText from '../AppText';
import Card from '../Card';
import FieldMessage from '../FieldMessage';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';

const LABEL = 'Sign-in type';
const OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'federated', label: 'Federated company sign-in' },
];

export default function SignInTypeField({ control }) {
  const isCompact = useIsCompact();
  const { value, onChange } = useController({
    control,
    name: 'signInType',
  }).field;
  return (
    <View style={styles.field}>
      {isCompact ? (
        <Card>
          <OptionRow
            title={LABEL}
            hasLongLabels
            options={OPTIONS}
            value={value}
            onChange={onChange}
          />
        </Card>
      ) : (
        <>
          <AppText variant="label">{LABEL}</AppText>
          <SegmentedControl
            label={LABEL}
            options={OPTIONS}
            value={value}
            onChange={onChange}
          />
        </>
      )}
      {value === 'federated' && (
        <FieldMessage hint="For Office 365, or your company's own sign-in page" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
