import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/buttons/Chip';
import { TextField } from '../../../components/inputs/TextField';
import { useTheme } from '../../../themes/ThemeProvider';

const MAX_NOTE_LENGTH = 500;
const PHRASE_KEYS = ['focus', 'homework', 'level'] as const;
const SENTENCE_END_PATTERN = /[.!?]$/;

function appendPhrase(note: string, phrase: string): string {
  const text = note.trim();
  if (!text) {
    return phrase;
  }
  return `${text}${SENTENCE_END_PATTERN.test(text) ? '' : '.'} ${phrase}`;
}

interface NoteFieldProps {
  value: string;
  onChange: (note: string) => void;
}

/** The session note, with common phrases that one tap adds. */
export function NoteField({ value, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <>
      <TextField
        multiline
        isLabelHidden
        label={t('desk.checkOut.note')}
        placeholder={t('desk.checkOut.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChange={onChange}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {PHRASE_KEYS.map(phraseKey => {
          const phrase = t(`desk.checkOut.phrases.${phraseKey}`);
          const extendedNote = appendPhrase(value, phrase);
          return (
            <Chip
              key={phraseKey}
              label={phrase}
              isDisabled={
                value.includes(phrase) || extendedNote.length > MAX_NOTE_LENGTH
              }
              onPress={() => onChange(extendedNote)}
              style={tw`px-3`}
            />
          );
        })}
      </View>
    </>
  );
}
