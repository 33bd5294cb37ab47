import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {themedStyles, useTheme} from '../../stylesheets';

interface FrameProps {
  children: ReactNode;
  invalid?: boolean;
  focused?: boolean;
}

/** The box around anything that takes a value. */
export function InputFrame({children, invalid, focused}: FrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}>
      {children}
    </View>
  );
}

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box bound to no form. Give it an `aria-label`. */
export function Input({
  invalid,
  leading,
  trailing,
  style,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const {colors, dark} = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame invalid={invalid} focused={focused}>
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        aria-invalid={invalid}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={event => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = themedStyles(({colors, space, radius, touch, type}) => ({
  frame: {
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
}));
