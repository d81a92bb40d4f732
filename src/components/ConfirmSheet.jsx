import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';

/** Asks before an action that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      <ButtonRow
        buttons={[
          {
            label: confirmLabel,
            variant: 'danger',
            isBusy,
            onPress: onConfirm,
          },
          { label: 'Cancel', variant: 'text', onPress: onClose },
        ]}
      />
    </Sheet>
  );
}
