import { StyleSheet } from 'react-native';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import Card from '../Card';
import IconBadge from '../IconBadge';
import LinkRow from '../LinkRow';
import Row from '../Row';
import ActionButton from './ActionButton';

/** The alert status. Without `onPress`, it offers any fix that no precondition row offers. */
export default function AlertStatusCard({ onPress }) {
  const { icon, tone, title, detail, reason, action, preconditions } =
    useAlertStatus();
  const hasOwnRow = preconditions.some(
    ({ problem }) => problem?.reason === reason,
  );
  const rowProps = {
    leading: <IconBadge icon={icon} tone={tone} />,
    title,
    titleVariant: 'bodyStrong',
    detail,
    style: styles.row,
  };

  return (
    <Card>
      {onPress ? (
        <LinkRow
          {...rowProps}
          accessibilityHint="Opens Alert status"
          onPress={onPress}
        />
      ) : (
        <Row {...rowProps}>
          {action && !hasOwnRow && (
            <ActionButton action={action} title={title} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
