import { Fragment } from 'react';
import { describePrecondition } from '../../data/alertStatusText';
import { useAlertStatus } from '../../hooks/useAlertStatus';
import { useSetting } from '../../hooks/useAppStore';
import Card from '../Card';
import Divider from '../Divider';
import Row from '../Row';
import ActionButton from './ActionButton';

export default function PreconditionList() {
  const { preconditions, achievedIntervalMin } = useAlertStatus();
  const intervalMin = useSetting('intervalMin');
  return (
    <Card>
      {preconditions.map(precondition => {
        const text = describePrecondition(precondition);
        return (
          <Fragment key={precondition.id}>
            <Row {...text}>
              {precondition.problem && (
                <ActionButton
                  action={precondition.problem.action}
                  title={text.title}
                />
              )}
            </Row>
            <Divider />
          </Fragment>
        );
      })}
      <Row
        icon="timer-outline"
        title={`Set to check every ${intervalMin} min`}
        detail={
          achievedIntervalMin
            ? `Checks ran about every ${achievedIntervalMin} min`
            : 'Too few checks to measure yet'
        }
      />
    </Card>
  );
}
