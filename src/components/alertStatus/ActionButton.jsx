import { useAlertActions } from '../../hooks/useAlertActions';
import TextButton from '../TextButton';

/** The button that fixes the problem which `title` names. */
export default function ActionButton({ action, title }) {
  const { label, run } = useAlertActions()[action];
  return (
    <TextButton
      label={label}
      accessibleName={`${label}: ${title}`}
      onPress={run}
    />
  );
}
