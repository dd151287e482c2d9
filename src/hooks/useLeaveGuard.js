import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { askToConfirm } from '../store/overlays';
import { IS_BROWSER } from '../utils/platform';
import useLocale from './useLocale';

/** The router does not ask before a browser's own Back or reload, so those are caught here. */
function guardBrowser({ hasUnsaved, onBack }) {
  function askInstead(event) {
    if (event.navigationType !== 'traverse' || !event.cancelable || !hasUnsaved()) return;
    event.preventDefault();
    onBack();
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  window.navigation?.addEventListener('navigate', askInstead, options);
  window.addEventListener('beforeunload', (event) => hasUnsaved() && event.preventDefault(), options);
  return () => listening.abort();
}

/** Asks before a form with changes is left without saving. */
export default function useLeaveGuard(form, messageKey = 'common.discardMessage') {
  const { t } = useLocale();
  const navigation = useNavigation();

  usePreventRemove(form.isChanged, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t(messageKey),
      action: t('common.discard'),
      icon: 'create-outline',
    };
    if (!form.isFinished() && !(await askToConfirm(question))) return;
    form.finish();
    navigation.dispatch(data.action);
  });

  const hasUnsaved = useEffectEvent(() => form.isChanged && !form.isFinished());
  useEffect(() => {
    if (IS_BROWSER) return guardBrowser({ hasUnsaved: () => hasUnsaved(), onBack: () => router.back() });
  }, []);
}
