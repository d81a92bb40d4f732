import Row from './Row';
import Sheet from './Sheet';
import SheetRows from './SheetRows';

/** Picks one of `options`, each `{ value, label, detail }`. */
export default function OptionSheet({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <SheetRows role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Row
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              iconColor={isSelected ? 'primary' : 'outline'}
              title={option.label}
              detail={option.detail}
              onPress={() => selectOption(option)}
            />
          );
        })}
      </SheetRows>
    </Sheet>
  );
}
