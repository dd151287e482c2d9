import useLocale from '../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../i18n';
import { attempt } from '../../services/failures';
import { storePreferences } from '../../store/preferences';
import ChoiceField from '../common/form/ChoiceField';

export default function LanguageField() {
  const { t, language } = useLocale();
  return (
    <ChoiceField
      label={t('settings.language')}
      options={Object.keys(LANGUAGE_NAMES)}
      titleOf={(option) => LANGUAGE_NAMES[option]}
      value={language}
      onChange={(chosen) => attempt(storePreferences({ language: chosen }))}
    />
  );
}
