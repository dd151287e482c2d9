import { Uniwind, useUniwind } from 'uniwind';
import { memoize } from '../utils/memoize';

const NAMES = ['page', 'edge', 'accent', 'good', 'warm', 'night', 'plum', 'glow', 'mint', 'mist', 'veil'];

// Reading a token makes a browser recompute styles, so each theme is read once.
const colorsOf = memoize((_theme) =>
  Object.fromEntries(NAMES.map((name) => [name, Uniwind.getCSSVariable(`--color-${name}`)])),
);

/** Colour tokens, for drawings and native parts that take no class names. */
export default function useColors() {
  return colorsOf(useUniwind().theme);
}
