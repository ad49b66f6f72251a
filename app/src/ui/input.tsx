import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, TYPE_SCALE, useColors } from './theme';

export interface InputProps extends TextInputProps {
  isInvalid?: boolean;
  /** A button inside the field's border. */
  accessory?: ReactNode;
  boxStyle?: ViewStyle;
  ref?: Ref<TextInput>;
}

export function useFieldBoxStyle(isInvalid = false, isFocused = false): ViewStyle {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.fieldBorder;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  return {
    ...styles.box,
    backgroundColor: colors.surface,
    borderColor,
    boxShadow: isFocused ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}

export function Input({ isInvalid, accessory, boxStyle, style, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBoxStyle(isInvalid, isFocused), boxStyle]}>
      <TextInput
        {...props}
        maxFontSizeMultiplier={MAX_FONT_SCALE.default}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        style={[styles.input, { color: colors.text }, accessory ? styles.beforeAccessory : null, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 12,
    fontFamily: FONT_FAMILY,
    fontSize: TYPE_SCALE.body.fontSize,
  },
  beforeAccessory: { paddingRight: 0 },
});
