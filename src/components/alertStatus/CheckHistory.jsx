import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { describeCheck } from '../../data/checkText';
import { useAppStore } from '../../hooks/useAppStore';
import { useClock } from '../../hooks/useClock';
import AppText from '../AppText';
import Divider from '../Divider';
import Row from '../Row';
import Section from '../Section';

export default function CheckHistory() {
  const history = useAppStore('checks', state => state.history);
  const { now, dateFormatter } = useClock();

  function formatTimes({ at, lastAt = at }) {
    const times = [at, lastAt].map(time =>
      dateFormatter.formatDayAndTime(time, now),
    );
    return [...new Set(times)].join(' – ');
  }

  return (
    <Section title="Recent checks">
      {history.length === 0 && (
        <Row
          icon="history"
          title="No checks yet"
          detail="Tap Check now to run the first one."
        />
      )}
      {history.map((entry, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row accessible {...describeCheck(entry)}>
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.time}
            >
              {formatTimes(entry)}
            </AppText>
          </Row>
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { maxWidth: '38%', textAlign: 'right' },
});
