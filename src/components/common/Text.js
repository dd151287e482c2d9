import { Text as NativeText } from 'react-native';

const VARIANTS = {
  figure: 'text-figure font-bold',
  title: 'text-title font-semibold',
  section: 'text-section font-semibold',
  item: 'text-input font-semibold',
  input: 'text-input font-regular',
  strong: 'text-copy font-semibold',
  copy: 'text-copy font-regular',
  label: 'text-label font-bold',
  note: 'text-label font-regular',
  meta: 'text-meta font-regular',
  metaStrong: 'text-meta font-semibold',
};

export const TONES = {
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warm: 'text-warm',
  danger: 'text-danger',
  surface: 'text-surface',
  white: 'text-white',
  night: 'text-night',
  haze: 'text-haze',
  glow: 'text-glow',
};

/** `level` makes it a heading. */
export default function Text({ variant = 'copy', tone = 'body', level, className = '', ...props }) {
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      // In a browser, text is otherwise at least as wide as its longest word, and pushes its neighbours out.
      className={`min-w-0 ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
