import { useState } from 'react';
import LinkRow from './LinkRow';
import OptionSheet from './OptionSheet';

/** A row that shows the selected option and opens a sheet to change it. */
export default function OptionRow({
  icon,
  title,
  options,
  value,
  hasLongLabels,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find(option => option.value === value);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        {...(hasLongLabels ? { detail: label } : { value: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
