@import 'tailwindcss' source(none);
@import 'uniwind';

@source './app';
@source './src';

@theme static {
  /* Each weight is its own font file, so `font-bold` picks a family. */
  --font-weight-*: initial;
  --font-regular: 'WorkSans_400Regular';
  --font-semibold: 'WorkSans_600SemiBold';
  --font-bold: 'WorkSans_700Bold';

  --text-figure: 22px;
  --text-figure--line-height: 28px;
  --text-title: 20px;
  --text-title--line-height: 28px;
  --text-section: 18px;
  --text-section--line-height: 24px;
  --text-input: 16px;
  --text-input--line-height: 22px;
  --text-copy: 14px;
  --text-copy--line-height: 20px;
  --text-label: 12px;
  --text-label--line-height: 16px;
  --text-meta: 11px;
  --text-meta--line-height: 14px;

  --radius-field: 16px;
  --radius-card: 24px;
  --radius-lead: 32px;

  --shadow-card: 0 1px 2px #0000000d;
  --shadow-float: 0 6px 16px #00000033;

  /* The lead card is dark in both themes. */
  --color-night: #1a1a1a;
  --color-plum: #7f4568;
  --color-glow: #ffb690;
  --color-mint: #7ddc9b;
  --color-mist: #ffffff8c;
  --color-haze: #ece2e8;
  --color-veil: #ffffff2e;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #f5f5f5;
      --color-surface: #ffffff;
      --color-solid: #1a1a1a;
      --color-body: #1a1a1a;
      --color-muted: #626666;
      --color-line: #e4e5e5;
      --color-edge: #8b8f8f;
      --color-accent: #94527a;
      --color-accent-tint: #f4ecf1;
      --color-good: #2b7544;
      --color-good-tint: #e6efe9;
      --color-warm: #a04812;
      --color-warm-tint: #f3e8e0;
      --color-danger: #b83838;
      --color-danger-tint: #f9ecec;
      --color-scrim: #1a1a1a80;
    }

    @variant dark {
      --color-page: #121316;
      --color-surface: #1c1e22;
      --color-solid: #3c4049;
      --color-body: #f0f1f2;
      --color-muted: #a3a8ae;
      --color-line: #30333a;
      --color-edge: #70757d;
      --color-accent: #cc8cae;
      --color-accent-tint: #312b33;
      --color-good: #5bbb78;
      --color-good-tint: #24312c;
      --color-warm: #f59a66;
      --color-warm-tint: #2d2320;
      --color-danger: #ee8080;
      --color-danger-tint: #352a2d;
      --color-scrim: #000000a6;
    }
  }
}

@media (prefers-reduced-motion: no-preference) {
  [role='progressbar'] circle,
  [role='progressbar'] > :empty {
    transition: 350ms ease-out;
    transition-property: stroke-dasharray, stroke-opacity, width;
  }
}

/* A card would clip a row's outline, and the pinned progress would cover the row. */
[role='checkbox']:focus-visible,
button:focus-visible {
  outline-offset: -2px;
  scroll-margin-top: 3rem;
}
