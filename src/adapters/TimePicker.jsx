import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The library's Android component resets the dialog on each render with new
// callbacks, so the dialog is opened once, imperatively.
function AndroidTimeDialog({ value, is24Hour, onChange, onDismiss }) {
  const handleChange = useEffectEvent((event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialOptions = useEffectEvent(() => ({ value, is24Hour }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode: 'time',
      onValueChange: handleChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

function IosTimeSpinner({ value, isDark, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

export default Platform.OS === 'android' ? AndroidTimeDialog : IosTimeSpinner;
