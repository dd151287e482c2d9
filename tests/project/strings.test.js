import { readdirSync, readFileSync } from 'node:fs';
import { localeFor } from '../../src/i18n';
import en from '../../src/i18n/locales/en';
import fr from '../../src/i18n/locales/fr';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (strings) =>
  Object.fromEntries(flatten(strings).map(([key, text]) => [key, (text.match(/%\{\w+\}/g) ?? []).sort()]));

test('both languages have the same keys and placeholders', () => {
  expect(placeholdersByKey(fr)).toEqual(placeholdersByKey(en));
});

test('every key or group of keys that the code names in full exists', () => {
  const source = ['app', 'src']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const named = Array.from(
    source.matchAll(new RegExp(`'((?:${Object.keys(en).join('|')})\\.[\\w.]+)'`, 'g')),
    ([, key]) => key,
  );
  const keys = flatten(en).map(([key]) => key);

  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((name) => !keys.some((key) => `${key}.`.startsWith(`${name}.`)))).toEqual([]);
});

test.each([
  ['en', 0, '0 people'],
  ['en', 1, '1 person'],
  ['fr', 0, '0 personne'],
  ['fr', 1, '1 personne'],
  ['fr', 2000, '2\u202f000 personnes'],
])('in %s, %d is "%s"', (language, count, text) => {
  expect(localeFor(language, language, true).t('menu.forPeople', { count })).toBe(text);
});

test.each([
  ['en', 'en-US', 'Jan 6, 2027'],
  ['en', 'en-GB', '6 Jan 2027'],
  ['fr', 'fr-FR', '6 janv. 2027'],
])('in %s (%s), a date reads "%s"', (language, tag, text) => {
  expect(localeFor(language, tag, true).format.day('2027-01-06', 'shortWithYear')).toBe(text);
});
