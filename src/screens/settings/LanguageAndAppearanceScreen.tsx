import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { RadioRow } from '../../components/lists/RadioRow';
import { Caption } from '../../components/text/Caption';
import { LANGUAGES } from '../../i18n/i18n';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  appearanceChanged,
  languageChanged,
  selectAppearance,
  selectLanguage,
} from '../../redux/slices/preferences-slice';
import { StackScreen } from '../common/StackScreen';

const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;
const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;

export function LanguageAndAppearanceScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);

  return (
    <StackScreen
      title={t('settings.display.title')}
      hasOfflineNotice={false}
      hasReadOnlyNotice={false}
    >
      <SectionHeader title={t('settings.display.language')} />
      <ListGroup>
        {LANGUAGE_OPTIONS.map(option => (
          <RadioRow
            key={option}
            title={t(`settings.display.languages.${option}`)}
            isSelected={option === language}
            onPress={() => dispatch(languageChanged(option))}
          />
        ))}
      </ListGroup>
      <Caption>{t('settings.display.languageHint')}</Caption>
      <SectionHeader title={t('settings.display.appearance')} />
      <ListGroup>
        {APPEARANCE_OPTIONS.map(option => (
          <RadioRow
            key={option}
            title={t(`settings.display.appearances.${option}`)}
            isSelected={option === appearance}
            onPress={() => dispatch(appearanceChanged(option))}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}
