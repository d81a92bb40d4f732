import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_REMINDER_LEAD_MIN } from '../../constants/settingLimits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSetting } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import LinkRow from '../LinkRow';
import Sheet from '../Sheet';
import ToggleButton from '../ToggleButton';

const TITLE = 'Remind me';
const PRESETS_MIN = [0, 5, 10, 15, 30, 45, 60, 90, 120];

function formatLead(leadMin) {
  return leadMin === 0 ? 'At the start' : `${leadMin} min before`;
}

function LeadPicker({ initialLeadMin, onSave }) {
  const [leadMin, setLeadMin] = useState(initialLeadMin);
  useAnnouncement(formatLead(leadMin));
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label="1 minute less"
          fill="primaryContainer"
          color="primary"
          disabled={leadMin === 0}
          onPress={() => setLeadMin(leadMin - 1)}
        />
        <AppText variant="headline" style={styles.value}>
          {formatLead(leadMin)}
        </AppText>
        <IconButton
          icon="plus"
          label="1 minute more"
          fill="primaryContainer"
          color="primary"
          disabled={leadMin === MAX_REMINDER_LEAD_MIN}
          onPress={() => setLeadMin(leadMin + 1)}
        />
      </View>
      <View role="radiogroup" aria-label="Common times" style={styles.presets}>
        {PRESETS_MIN.map(presetMin => (
          <ToggleButton
            key={presetMin}
            role="radio"
            label={`${presetMin} min`}
            isOn={presetMin === leadMin}
            onPress={() => setLeadMin(presetMin)}
            style={styles.preset}
          />
        ))}
      </View>
      <Button label="Save" onPress={() => onSave(leadMin)} />
    </>
  );
}

export default function ReminderLeadRow() {
  const { updateSettings } = useServices();
  const savedLeadMin = useSetting('reminderLeadMin');
  const [isOpen, setIsOpen] = useState(false);

  function saveLead(reminderLeadMin) {
    setIsOpen(false);
    updateSettings({ reminderLeadMin });
  }

  return (
    <>
      <LinkRow
        icon="clock-outline"
        title={TITLE}
        value={formatLead(savedLeadMin)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={TITLE}
          subtitle="Before each meeting or appointment"
          onClose={() => setIsOpen(false)}
        >
          <LeadPicker initialLeadMin={savedLeadMin} onSave={saveLead} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: 4 },
  value: { flex: 1, textAlign: 'center' },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, margin: -3 },
  preset: { flexGrow: 1, flexBasis: '30%' },
});
