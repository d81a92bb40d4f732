import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

// The library's Android component resets the dialog on each render with new
// callbacks, so the dialog is opened once, imperatively.
function AndroidDialog({
  mode,
  value,
  minimumDate,
  is24Hour,
  onChange,
  onDismiss,
}) {
  const handleChange = useEffectEvent((event, date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getInitialOptions = useEffectEvent(() => ({
    mode,
    value,
    minimumDate,
    is24Hour,
  }));

  useEffect(() => {
    const options = getInitialOptions();
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: handleChange,
      onDismiss: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, []);

  return null;
}

function IosSpinner({ mode, value, minimumDate, isDark, onChange }) {
  return (
    <DateTimePicker
      mode={mode}
      minimumDate={minimumDate}
      display="spinner"
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

export default Platform.OS === 'android' ? AndroidDialog : IosSpinner;
