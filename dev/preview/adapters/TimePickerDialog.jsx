import { useState } from 'react';
import { createPortal } from 'react-dom';
import TimePickerFields from './TimePickerFields';

/** The `TimePicker` adapter on Android: a dialog that ends with one `onChange` or `onDismiss`. */
export default function TimePickerDialog({
  value,
  is24Hour,
  isDark,
  onChange,
  onDismiss,
}) {
  const [selectedTime, setSelectedTime] = useState(value);

  return createPortal(
    <div className="time-dialog-scrim" data-dark={isDark}>
      <div className="time-dialog" role="dialog" aria-label="Select time">
        <p>Select time</p>
        <TimePickerFields
          value={selectedTime}
          is24Hour={is24Hour}
          isDark={isDark}
          onChange={setSelectedTime}
        />
        <footer>
          <button onClick={() => onDismiss()}>Cancel</button>
          <button onClick={() => onChange(selectedTime)}>OK</button>
        </footer>
      </div>
    </div>,
    document.getElementById('screen'),
  );
}
