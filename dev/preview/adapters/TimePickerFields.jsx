import moment from 'moment';

function createOptions(count, firstValue, formatLabel) {
  return Array.from({ length: count }, (_, index) => [
    firstValue + index,
    formatLabel(firstValue + index),
  ]);
}

function TimeField({ label, value, options, onChange }) {
  return (
    <select
      aria-label={label}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {options.map(([optionValue, optionLabel]) => (
        <option key={optionLabel} value={optionValue}>
          {optionLabel}
        </option>
      ))}
    </select>
  );
}

/** The `TimePicker` adapter on iOS: inline, with one `onChange` for each change. */
export default function TimePickerFields({
  mode,
  value,
  minimumDate,
  is24Hour,
  isDark,
  onChange,
}) {
  const hour = value.getHours();
  const periodStart = hour < 12 ? 0 : 12;
  const padNumber = number => String(number).padStart(2, '0');
  const hourOptions = is24Hour
    ? createOptions(24, 0, padNumber)
    : createOptions(12, periodStart, number => number % 12 || 12);

  function setUnit(unit, number) {
    onChange(moment(value).set(unit, number).toDate());
  }

  if (mode === 'date') {
    const dayOptions = createOptions(365, 0, dayOffset =>
      moment(minimumDate).add(dayOffset, 'days').format('ddd D MMM YYYY'),
    );
    return (
      <div className="time-fields" data-dark={isDark}>
        <TimeField
          label="Date"
          value={moment(value).diff(minimumDate, 'days')}
          options={dayOptions}
          onChange={dayOffset =>
            onChange(moment(minimumDate).add(dayOffset, 'days').toDate())
          }
        />
      </div>
    );
  }
  return (
    <div className="time-fields" data-dark={isDark}>
      <TimeField
        label="Hour"
        value={hour}
        options={hourOptions}
        onChange={number => setUnit('hour', number)}
      />
      :
      <TimeField
        label="Minute"
        value={value.getMinutes()}
        options={createOptions(60, 0, padNumber)}
        onChange={number => setUnit('minute', number)}
      />
      {!is24Hour && (
        <TimeField
          label="AM or PM"
          value={periodStart}
          options={Object.entries({ 0: 'AM', 12: 'PM' })}
          onChange={start => setUnit('hour', start + (hour % 12))}
        />
      )}
    </div>
  );
}
