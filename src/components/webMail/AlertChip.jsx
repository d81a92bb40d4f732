import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { getMorning } from '../../services/checks/offTime';
import { radius, size } from '../../theme/metrics';
import Chip from '../Chip';
import DateTimeDialog from '../DateTimeDialog';
import Touchable from '../Touchable';
import PauseSheet from './PauseSheet';

/** Shows the alert status in the top bar, and opens the pause choices. */
export default function AlertChip() {
  const navigation = useNavigation();
  const { stores, updateSettings } = useServices();
  const { icon, tone, chipLabel, shortLabel } = useAlertStatus();
  const isCompact = useIsCompact();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const tomorrow = moment().add(1, 'day').startOf('day').toDate();

  function pauseUntil(time) {
    closeDialog();
    updateSettings({ pausedUntil: time?.toISOString() ?? null });
  }

  function openStatus() {
    closeDialog();
    navigation.navigate('AlertStatus');
  }

  return (
    <>
      <Touchable
        aria-label={chipLabel}
        accessibilityHint="Pause alerts or see their status"
        onPress={() => setOpenDialog('pause')}
        style={styles.target}
      >
        <Chip
          icon={icon}
          tone={tone}
          label={isCompact ? shortLabel : chipLabel}
        />
      </Touchable>
      {openDialog === 'pause' && (
        <PauseSheet
          onPause={pauseUntil}
          onPickDate={() => setOpenDialog('date')}
          onOpenStatus={openStatus}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'date' && (
        <DateTimeDialog
          title="Resume alerts on"
          mode="date"
          initialValue={tomorrow}
          minimumDate={tomorrow}
          onChange={day =>
            pauseUntil(getMorning(stores.settings.getState(), day))
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.touchTarget,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
  },
});
