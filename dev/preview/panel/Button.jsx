import Icon from '../Icon';

export default function Button({
  icon,
  label,
  isIconOnly,
  isDisabled,
  onPress,
}) {
  return (
    <button
      className={isIconOnly ? 'icon-button' : 'button'}
      title={isIconOnly ? label : undefined}
      disabled={isDisabled}
      onClick={() => onPress()}
    >
      {icon && <Icon name={icon} />}
      {!isIconOnly && label}
    </button>
  );
}
