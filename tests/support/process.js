import AsyncStorage from '@react-native-async-storage/async-storage';
import { Uniwind } from 'uniwind';
import { disk } from '../fakes/sqlite';
import { resetStores } from '../fakes/zustand';

/** Forgets all that the app holds in memory, as when the system ends its process. */
export function endProcess() {
  resetStores();
  disk.endProcess();
  Uniwind.setTheme('system');
}

/** A new process on an empty disk. */
export async function reinstall() {
  await disk.reset();
  await AsyncStorage.clear();
  endProcess();
}
