import { useState } from 'react';
import { keepUnchanged } from '../utils/keepUnchanged';

/** `value`, as the same object for as long as its contents stay the same. */
export default function useUnchanged(value) {
  const [kept, setKept] = useState(value);
  const current = keepUnchanged(kept, value);
  if (current !== kept) setKept(current);
  return current;
}
