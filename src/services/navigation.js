import { router } from 'expo-router';
import { closeOverlays } from '../store/overlays';

/** Opens a module's form: on the record with `params.id`, or on a new one. */
export const openForm = (module, params) => router.navigate({ pathname: `/${module}/form`, params });

/** Goes to a tab from anywhere, closing whatever covers it. */
export function showScreen(pathname, params) {
  closeOverlays();
  if (router.canDismiss()) router.dismissTo({ pathname, params });
  else router.navigate({ pathname, params });
}
