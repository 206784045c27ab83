import { use, type ComponentProps, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { fontFamily } from '@/platform/font';
import { KeyboardReady } from '@/platform/Layer';
import { Field, type FieldProps } from './Field';
import { MAX_TEXT_SCALE } from './textScale';
import { radius, space, themedStyles, typeScale, useColors } from './theme';

export type TextFieldProps = FieldProps & Omit<ComponentProps<typeof TextInput>, 'style'>;

export function TextField({ label, hideLabel, hint, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // An input asks for the keyboard only as it appears, so one that came too early is made again.
  const tooEarly = !use(KeyboardReady) && props.autoFocus === true;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <TextInput
        key={String(tooEarly)}
        aria-label={label}
        aria-invalid={error !== undefined}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        // react-native-web knows only the older name for `submitBehavior`.
        blurOnSubmit={props.submitBehavior === 'submit' ? false : undefined}
        {...props}
        autoFocus={props.autoFocus && !tooEarly}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.readOnly && styles.fixed,
          error !== undefined && styles.invalid,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.sm + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
  fixed: { backgroundColor: colors.sunken, borderColor: colors.sunken },
  invalid: { borderColor: colors.danger },
}));
