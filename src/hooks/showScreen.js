import { router } from 'expo-router';
import { closeOverlays } from '../store/overlays';

/** Goes to a tab from anywhere, closing whatever covers it. */
export default function showScreen(pathname, params) {
  closeOverlays();
  if (router.canDismiss()) router.dismissTo({ pathname, params });
  else router.navigate({ pathname, params });
}
