import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** The line below a field: its error, or else its hint. */
export default function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
    >
      {error ?? hint}
    </AppText>
  );
}
