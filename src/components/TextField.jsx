import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, size, typography } from '../theme/metrics';
import AppText from './AppText';
import FieldMessage from './FieldMessage';

/** A labelled react-hook-form text field. `children` go at the end of its box. */
export default function TextField({
  control,
  name,
  label,
  hint,
  isHighlighted,
  children,
  ...inputProps
}) {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = fieldState.invalid || isHighlighted;
  const activeColor = isInvalid ? colors.error : colors.primary;
  const activeStyle = {
    borderColor: activeColor,
    boxShadow: `inset 0 0 0 1px ${activeColor}`,
  };

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: colors.outline },
          (isFocused || isInvalid) && activeStyle,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={fieldState.error?.message ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {children}
      </View>
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: 14,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
