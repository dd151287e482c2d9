// A phone ignores a class that was not compiled for it, so every class that a test draws is looked up.
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

const sheet = readFileSync(`.expo/styles/${Platform.OS}.cjs`, 'utf8');
const STYLED = new Set(Array.from(sheet.matchAll(/"(\S+)": \[\{\s+"entries": \[\[/g), ([, name]) => name));

export const unstyledClassNames = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ props }) =>
      Object.entries(props).filter(([name, value]) => value && /className$/i.test(name)),
    )
    .flatMap(([, classNames]) => classNames.split(' '))
    .filter((name) => name !== '' && !STYLED.has(name));
