import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

export default function ExpandableRow({ title, detail, text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row
        aria-expanded={isExpanded}
        title={title}
        titleVariant={isExpanded ? 'bodyStrong' : 'body'}
        detail={detail}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Row>
      {isExpanded && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    marginTop: -4,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.gap,
  },
});
