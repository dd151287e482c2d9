import { router } from 'expo-router';
import { closeOverlays } from '../store/overlays';

let tellOpener;

/** Opens a module's form: on the record with `params.id`, or on a new one. `onSaved` gets what it saves. */
export function openForm(module, params, onSaved) {
  tellOpener = onSaved;
  router.navigate({ pathname: `/${module}/form`, params });
}

/** Leaves a form that has been saved, so that the screen that opened it can bring the result into view. */
export function closeForm(saved) {
  router.back();
  tellOpener?.(saved);
  tellOpener = undefined;
}

/** Goes to a tab from anywhere, closing whatever covers it. */
export function showScreen(pathname, params) {
  closeOverlays();
  if (router.canDismiss()) router.dismissTo({ pathname, params });
  else router.navigate({ pathname, params });
}
