import { ask } from '../../store/overlays';
import { currentLocale } from '../../store/preferences';

/** Asks how far a 'save' or a 'delete' reaches in a series. Resolves to one of `scopes`, or to null. */
export default function askScope(action, name, scopes) {
  const { t } = currentLocale();
  return ask({
    title: t(`scope.${action}`, { name }),
    message: t(scopes.includes('all') ? 'scope.onPhone' : 'scope.pastStays'),
    choices: scopes.map((value) => ({ label: t(`scope.${value}`), value })),
    ...(action === 'delete' ? { tone: 'danger' } : { icon: 'repeat' }),
  });
}
