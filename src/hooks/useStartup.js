import Ionicons from '@expo/vector-icons/Ionicons';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Uniwind } from 'uniwind';
import { followDevice, openStorage, storageProblem } from '../services/lifecycle';
import { EVERYTHING, onChange } from '../store/changes';
import { IS_BROWSER } from '../utils/platform';

const FONTS = { WorkSans_400Regular, WorkSans_600SemiBold, WorkSans_700Bold, ...Ionicons.font };

async function start() {
  // The app is usable in the system's font, so a font that fails does not stop it.
  const fonts = loadAsync(FONTS).catch(console.error);
  const status = await openStorage().then(
    ({ appearance }) => {
      Uniwind.setTheme(appearance);
      return { isReady: true };
    },
    (error) => {
      console.error(error);
      return { problem: storageProblem(error) };
    },
  );
  await fonts;
  return status;
}

/** Null while fonts and storage load behind the splash screen; then `{ isReady }` or `{ problem, retry }`. */
export default function useStartup() {
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const begin = () => start().then(setStatus);
    begin();
    return onChange([EVERYTHING], begin);
  }, []);

  useEffect(() => followDevice(), []);

  useEffect(() => {
    if (status) hide();
  }, [status]);

  // A browser's SQLite worker does not recover from a failed start, and a phone's does not survive a reload.
  const retry = () => (IS_BROWSER ? reloadAppAsync() : start().then(setStatus));

  return status && { ...status, retry };
}
