import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import Button from './Button';
import Sheet from './Sheet';

/** The system's picker for a 'time' or a 'date': Android's dialog, or iOS's wheel in a sheet. */
export default function DateTimeDialog({
  title,
  mode,
  initialValue,
  minimumDate,
  onChange,
  onClose,
}) {
  const { TimePicker, deviceInfo } = useServices().adapters;
  const { dark } = useTheme();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    mode,
    value,
    minimumDate,
    is24Hour: deviceInfo.getLocale().uses24HourClock,
    isDark: dark,
  };

  function confirmValue(selectedValue) {
    onClose();
    onChange(selectedValue);
  }

  if (deviceInfo.platform === 'android') {
    return (
      <TimePicker
        {...pickerProps}
        onChange={confirmValue}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <TimePicker {...pickerProps} onChange={setValue} />
      <Button label="Done" onPress={() => confirmValue(value)} />
    </Sheet>
  );
}
