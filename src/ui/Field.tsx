import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { InputFrame, type InputFrameProps } from './InputFrame';
import { Txt } from './Txt';
import { webProps } from './webProps';

export interface FieldProps extends Omit<InputFrameProps, 'invalid'> {
  /** Takes the place of the hint while it is set. */
  error?: string | null;
  hint?: string;
  /** For the whole field, to place it in a row. */
  style?: StyleProp<ViewStyle>;
}

export function Field({ label, error, hint, style, ...input }: FieldProps): ReactElement {
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      {/* The input carries the same name, so screen readers skip this copy. */}
      <Txt variant="label" tone="quiet" {...webProps({ 'aria-hidden': true })} accessible={false}>
        {label}
      </Txt>
      <InputFrame
        label={label}
        invalid={Boolean(error)}
        accessibilityHint={note}
        {...webProps({ 'aria-describedby': note ? noteId : undefined })}
        {...input}
      />
      {note ? (
        <Txt
          id={noteId}
          variant="small"
          tone={error ? 'danger' : 'quiet'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
        >
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
