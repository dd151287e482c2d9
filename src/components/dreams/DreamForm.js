import useForm from '../../hooks/useForm';
import useLocale from '../../hooks/useLocale';
import { saveDream } from '../../services/dreams';
import { HORIZONS, MAX_LINKS } from '../../utils/rules/dreams';
import ChoiceField from '../common/form/ChoiceField';
import Form from '../common/form/Form';
import NoteField from '../common/form/NoteField';
import RowsField from '../common/form/RowsField';
import TextField from '../common/form/TextField';

const BLANK_DREAM = { title: '', horizon: 'short', note: '', links: [] };
const LINK_ROWS = {
  name: 'links',
  scope: 'dreams.links',
  blankRow: { label: '', url: '' },
  max: MAX_LINKS,
  columns: [
    { name: 'label', className: 'flex-2' },
    { name: 'url', className: 'flex-3', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  ],
};

export default function DreamForm({ dream }) {
  const { t } = useLocale();
  const form = useForm(dream ?? BLANK_DREAM, (draft) => saveDream(draft, dream?.id));

  return (
    <Form form={form}>
      <TextField label={t('common.title')} autoFocus={!dream} {...form.field('title')} />
      <ChoiceField
        label={t('dreams.horizon')}
        options={HORIZONS}
        titleOf={(horizon) => t(`dreams.horizons.${horizon}`)}
        {...form.field('horizon')}
      />
      <NoteField label={t('dreams.note')} {...form.field('note')} />
      <RowsField form={form} layout={LINK_ROWS} />
    </Form>
  );
}
