import { router } from 'expo-router';

/** Opens a module's form: on the record with `params.id`, or on a new one. */
export default function openForm(module, params) {
  router.navigate({ pathname: `/${module}/form`, params });
}
