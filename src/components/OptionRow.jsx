import { useState } from 'react';
import LinkRow from './LinkRow';
import OptionSheet from './OptionSheet';

/** A row that shows the selected option and opens a sheet to change it. */
export default function OptionRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value).label}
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
