import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  corners,
  fonts,
  gaps,
  makeStyles,
  touchSize,
  typeScale,
  useColors,
  useScheme,
} from './theme';
import { Txt } from './Txt';
import { webProps } from './webProps';

export interface InputFrameProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  /** A control or a unit at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered box that Field and SearchBox share. */
export function InputFrame({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const locked = input.editable === false || input.readOnly;
  const edge = invalid ? colors.danger : focused ? colors.accent : colors.lineStrong;

  return (
    <View
      style={[
        styles.frame,
        { borderColor: edge },
        focused && { boxShadow: `0 0 0 1px ${edge}` },
        locked && styles.locked,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        {...webProps({
          'aria-invalid': invalid,
          // Lets a dialog find the field again once it has taken the focus.
          dataSet: input.autoFocus ? { autofocus: true } : undefined,
        })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {typeof trailing === 'string' ? (
        <Txt tone="quiet" numberOfLines={1} style={styles.suffix}>
          {trailing}
        </Txt>
      ) : (
        trailing
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderRadius: corners.md,
  },
  locked: { backgroundColor: colors.well, borderColor: colors.line },
  leading: { paddingLeft: gaps.md },
  suffix: { maxWidth: '40%', paddingRight: gaps.md },
  // No line height: on iOS it pushes an input's text off centre.
  input: {
    ...fonts.regular,
    fontSize: typeScale.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: touchSize,
    padding: gaps.md,
    borderRadius: corners.md,
    color: colors.ink,
  },
  multiline: { minHeight: touchSize * 2, textAlignVertical: 'top' },
}));
