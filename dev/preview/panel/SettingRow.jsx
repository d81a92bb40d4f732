/** A menu if `options` maps values to labels ('' stands for null), or else a switch. */
export default function SettingRow({ label, value, options, onChange }) {
  return (
    <label className="row">
      {label}
      {options ? (
        <select
          value={value ?? ''}
          onChange={event => onChange(event.target.value || null)}
        >
          {Object.entries(options).map(([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          role="switch"
          checked={value}
          onChange={event => onChange(event.target.checked)}
        />
      )}
    </label>
  );
}
