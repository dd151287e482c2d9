import { useStore } from 'zustand';
import useLiveStore from './useLiveStore';

/** The state of a `useLiveStore`, for a screen that is drawn again at each change. */
export default function useLiveQuery(query, ...args) {
  return useStore(useLiveStore(query, ...args));
}
