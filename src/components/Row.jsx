import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A card's row. `leading` replaces the icon, and `children` go at the end. */
export default function Row({
  icon,
  iconColor,
  leading = icon && <Icon name={icon} color={iconColor} />,
  title,
  titleVariant,
  titleColor,
  detail,
  children,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: size.row,
    paddingHorizontal: spacing.page,
    paddingVertical: 4,
  },
  text: { flex: 1, paddingVertical: 6 },
});
