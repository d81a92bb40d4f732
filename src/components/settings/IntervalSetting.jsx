import { StyleSheet, View } from 'react-native';
import { CHECK_INTERVALS_MIN } from '../../constants/settingLimits';
import { useSetting } from '../../hooks/useAppStore';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import FieldMessage from '../FieldMessage';
import OptionRow from '../OptionRow';
import Row from '../Row';
import SegmentedControl from '../SegmentedControl';

const ROW = { icon: 'timer-outline', title: 'Check every' };
const OPTIONS = CHECK_INTERVALS_MIN.map(value => ({
  value,
  label: `${value} min`,
}));

export default function IntervalSetting() {
  const { adapters, updateSettings } = useServices();
  const isCompact = useIsCompact();
  const selection = {
    options: OPTIONS,
    value: useSetting('intervalMin'),
    onChange: intervalMin => updateSettings({ intervalMin }),
  };

  return (
    <>
      {isCompact ? (
        <OptionRow {...ROW} {...selection} />
      ) : (
        <>
          <Row {...ROW} style={styles.label} />
          <View style={styles.content}>
            <SegmentedControl label={ROW.title} {...selection} />
          </View>
        </>
      )}
      {adapters.deviceInfo.platform === 'ios' && (
        <View style={styles.content}>
          <FieldMessage hint="While Postbell is closed, iOS decides when checks run. They can be much further apart." />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { minHeight: 46 },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
});
