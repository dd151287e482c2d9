import { Uniwind } from 'uniwind';
import useLocale from '../../hooks/useLocale';
import { attempt } from '../../services/failures';
import { changeProfile } from '../../services/profile';
import ChoiceField from '../common/form/ChoiceField';
import Section from '../common/Section';
import LanguageField from './LanguageField';

const APPEARANCES = ['system', 'light', 'dark'];

async function chooseAppearance(appearance) {
  await changeProfile({ appearance });
  Uniwind.setTheme(appearance);
}

export default function DisplaySettings({ profile }) {
  const { t } = useLocale();
  return (
    <Section title={t('settings.display')}>
      <LanguageField />
      <ChoiceField
        label={t('settings.appearance')}
        options={APPEARANCES}
        titleOf={(appearance) => t(`settings.appearances.${appearance}`)}
        value={profile.appearance}
        onChange={(appearance) => attempt(chooseAppearance(appearance))}
      />
    </Section>
  );
}
