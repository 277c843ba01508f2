import { TextField, type TextFieldProps } from './TextField';

const MAX_NAME_LENGTH = 100;

/** Another person's name, followed by a further field. Autofill would offer the user's own. */
export function NameField(props: TextFieldProps) {
  return (
    <TextField
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
