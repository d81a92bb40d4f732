import { useState } from 'react';
import { createPortal } from 'react-dom';
import TimePickerFields from './TimePickerFields';

/** The `TimePicker` adapter on Android: a dialog that ends with one `onChange` or `onDismiss`. */
export default function TimePickerDialog({
  value,
  onChange,
  onDismiss,
  ...fieldProps
}) {
  const [selectedTime, setSelectedTime] = useState(value);
  const title = `Select ${fieldProps.mode}`;

  return createPortal(
    <div className="time-dialog-scrim" data-dark={fieldProps.isDark}>
      <div className="time-dialog" role="dialog" aria-label={title}>
        <p>{title}</p>
        <TimePickerFields
          value={selectedTime}
          {...fieldProps}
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
