import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { localeFor } from '../../src/i18n';
import { addDays, weekdayAfter } from '../../src/utils/days';
import { readTitle } from '../../src/utils/rules/titleReader';
import { anyDay, anyTime } from '../support/arbitraries';

const TODAY = '2027-01-06';
const read = (language, title, context, byHand) =>
  readTitle(
    title,
    { language, isDayFirst: true, today: TODAY, day: TODAY, time: '10:00', ...context },
    byHand,
  );

/** Such as "Gym | 01-08 | 14:00 | 1 week 24". */
function outline({ fields: { title, date, time, repeat } }) {
  const rhythm = repeat && `${repeat.every} ${repeat.unit} ${repeat.weekdays}`.trim();
  return [title, date.replace('2027-', ''), time, rhythm].filter(Boolean).join(' | ');
}

const READ = {
  en: {
    'Call the dentist tomorrow 2pm': 'Call the dentist | 01-07 | 14:00',
    'Call, at 2.30 P.M.,  TOMORROW.': 'Call | 01-07 | 14:30',
    'Gym day after tomorrow': 'Gym | 01-08',
    'Bank next Monday': 'Bank | 01-11',
    'Flowers for Mum on Sunday': 'Flowers for Mum | 01-10',
    'Tax 15 March': 'Tax | 03-15',
    'Tax - March 15th, 2028': 'Tax | 2028-03-15',
    'Party 29 February': 'Party | 2028-02-29',
    'Rent on the 5th': 'Rent | 02-05',
    'Check in two weeks': 'Check | 01-20',
    'Lunch at noon': 'Lunch | 01-06 | 12:00',
    'Stretch 7am': 'Stretch | 01-07 | 07:00',
    'Call at 8': 'Call | 01-07 | 08:00',
    'Call at 3': 'Call | 01-06 | 15:00',
    'Dinner at 8': 'Dinner | 01-06 | 20:00',
    'Wake up at 5': 'Wake up | 01-07 | 05:00',
    'Call tomorrow evening at 7': 'Call | 01-07 | 19:00',
    'Put kids to bed at 8': 'Put kids to bed | 01-06 | 20:00',
    'Meds every night at 10': 'Meds | 01-06 | 22:00 | 1 day',
    'Meds every morning 7am': 'Meds | 01-07 | 07:00 | 1 day',
    'Oven in 20 minutes': 'Oven | 01-06 | 10:20',
    'Vitamins every day 7am': 'Vitamins | 01-07 | 07:00 | 1 day',
    'Stand-up every weekday 9:15': 'Stand-up | 01-07 | 09:15 | 1 week 12345',
    'Swim on Mondays, Wednesdays and Fridays': 'Swim | 01-06 | 1 week 135',
    'Bins every other Monday': 'Bins | 01-11 | 2 week 1',
    'Rent on the 1st of every month': 'Rent | 02-01 | 1 month',
    'Boiler every year on 15 March': 'Boiler | 03-15 | 1 year',
    'Dentist Friday: 2pm': 'Dentist | 01-08 | 14:00',
    'Dentist Friday – 14:00': 'Dentist | 01-08 | 14:00',
    'Dentist Fri 15 Jan': 'Dentist | 01-15',
    'Dentist this Wednesday 4pm': 'Dentist | 01-06 | 16:00',
    'Call at 8 tonight': 'Call | 01-06 | 20:00',
    'Call tomorrow morning 9am': 'Call | 01-07 | 09:00',
    'Prep dinner at 11': 'Prep dinner | 01-06 | 11:00',
    'Bed delivery tomorrow 10:30': 'Bed delivery | 01-07 | 10:30',
    'Report today 9:00': 'Report | 01-06 | 09:00',
    'Buy sun cream 3pm': 'Buy sun cream | 01-06 | 15:00',
    '2nd interview 3pm': '2nd interview | 01-06 | 15:00',
    'Gym today at 6': 'Gym | 01-06 | 18:00',
    'Go to bed at 10:30': 'Go to bed | 01-06 | 22:30',
    'Meet Jo for dinner at 7': 'Meet Jo for dinner | 01-06 | 19:00',
    'Oven in half an hour': 'Oven | 01-06 | 10:30',
    'Stand-up every Monday-Friday': 'Stand-up | 01-06 | 1 week 12345',
    'Work every Tuesday – Thursday': 'Work | 01-06 | 1 week 234',
    'Gym every Monday/Thursday': 'Gym | 01-07 | 1 week 14',
    'Rent 1st every month': 'Rent | 02-01 | 1 month',
  },
  fr: {
    'Piscine demain 18h30': 'Piscine | 01-07 | 18:30',
    'Cours de piano à 18 h 30 AUJOURD’HUI': 'Cours de piano | 01-06 | 18:30',
    'Gym après-demain': 'Gym | 01-08',
    'Gym apres demain': 'Gym | 01-08',
    'Banque lundi prochain': 'Banque | 01-11',
    'Banque mercredi': 'Banque | 01-13',
    'Impôts le 15': 'Impôts | 01-15',
    'Garage le 12/03': 'Garage | 03-12',
    'Vœux 2 janvier': 'Vœux | 2028-01-02',
    'Muguet le samedi 1er mai': 'Muguet | 05-01',
    'Rappeler dans 20 minutes': 'Rappeler | 01-06 | 10:20',
    'Courir 2h demain': 'Courir 2h | 01-07',
    'Cinéma demain soir 8h': 'Cinéma | 01-07 | 20:00',
    'Dîner chez Paul à 8h': 'Dîner chez Paul | 01-06 | 20:00',
    'Train à 5h30': 'Train | 01-07 | 05:30',
    'Cachet tous les matins à 8h': 'Cachet | 01-07 | 08:00 | 1 day',
    'Cachet tous les soirs 21h': 'Cachet | 01-06 | 21:00 | 1 day',
    'Poubelles chaque mardi 20h': 'Poubelles | 01-12 | 20:00 | 1 week 2',
    'Arroser tous les 3 jours': 'Arroser | 01-06 | 3 day',
    'Loyer tous les 1er du mois': 'Loyer | 02-01 | 1 month',
    'Ramonage tous les ans': 'Ramonage | 01-06 | 1 year',
    'Fermer tous les volets 21h': 'Fermer tous les volets | 01-06 | 21:00',
    'Appeler Sam 14h': 'Appeler Sam | 01-06 | 14:00',
    'Appeler ce soir à 20h': 'Appeler | 01-06 | 20:00',
    'Appeler vendredi soir à 19:30': 'Appeler | 01-08 | 19:30',
    'Dentiste vendredi : 14h': 'Dentiste | 01-08 | 14:00',
    'Dîner samedi 8h': 'Dîner | 01-09 | 20:00',
    'Cachet tous les soirs à 21:00': 'Cachet | 01-06 | 21:00 | 1 day',
    'Cachet tout les jours 8h': 'Cachet | 01-07 | 08:00 | 1 day',
    'Sport chaque lundi-vendredi': 'Sport | 01-06 | 1 week 12345',
    'Sport toutes les 2 semaines le lundi': 'Sport | 01-11 | 2 week 1',
    'Dentiste demain aprem 15h': 'Dentiste | 01-07 | 15:00',
  },
};

const IN_DOUBT = {
  en: [
    'Tomorrow 2pm',
    'Gym Monday and Tuesday',
    'Gym Monday Tuesday',
    'Vet 12/03 2pm',
    'Vet next week at 3',
    'Party 31 February 8pm',
    'Tax 15 March 2020',
    'Tax Friday 15 March',
    'Call tomorrow in 20 minutes',
    'Call 25:00',
    'Bins every fortnight at 7pm',
    'Yoga Tuesdays at 7pm',
    'Brunch on Sun at 11am',
    'Party Christmas Eve 7pm',
    'Pay last day every month',
    'Feed every night at 2',
    'Call tomorrow morning',
    'Call tomorrow morning 7pm',
    'Tomorrow dentist 2pm',
    'Meeting on Monday with Bob at 11',
    'Dentist (tomorrow) 2pm',
    'Dentist 15 March 27',
    'Pills every day for 7 days at 8am',
    'Club every 3rd Thursday',
    'Dentist 6 monthly',
    'Bins fortnightly on Tuesday',
    'Meeting 2 - 3pm',
    'Take chicken out for dinner at 8',
    'Study 6h',
    'Lose 5 kg in 2 months',
    'Dilute at 1:20',
    'Chase invoice dated 15 December',
    'Swap Monday with Tuesday',
  ],
  fr: [
    'Demain 14h',
    'Gym lundi ou mardi',
    'Véto 12/03 14h',
    'Véto la semaine prochaine 14h',
    'Impôts le 32',
    'Demain dentiste 14h',
    'Dentiste jeu. 14h',
    'Dentiste à 3h',
    'Se coucher à 1h',
    'Cachet une fois par jour à 8h',
    'Club chaque 2e mardi',
    'Congés 3 - 5 mars',
    'Faire mariner le poulet 12h',
    'Répondre au mail reçu lundi',
    'Dentiste mardi en 8 à 15h',
  ],
};

// For each field: [phrase, what it sets].
function phrasesIn(language) {
  const say = (en, fr) => (language === 'en' ? en : fr);
  const { format } = localeFor(language, say('en-GB', 'fr-FR'), true);
  const anyCount = fc.integer({ min: 2, max: 99 });
  const anyWeekday = fc.integer({ min: 1, max: 7 });
  return [
    fc.oneof(
      anyCount.map((count) => [
        say(`in ${count} days`, `dans ${count} jours`),
        { date: addDays(TODAY, count) },
      ]),
      anyWeekday
        .map((weekday) => [
          format.weekdayName(weekday) + say('', ' prochain'),
          { date: weekdayAfter(TODAY, weekday) },
        ])
        .map(([name, sets]) => [say('next ', '') + name, sets]),
      anyDay(TODAY, 360).map((date) => [say('on ', 'le ') + format.day(date, 'dayAndMonth'), { date }]),
    ),
    anyTime.map((time) => [say(`at ${time}`, `à ${time.replace(':', 'h')}`), { time }]),
    fc.oneof(
      anyCount.map((every) => [
        say(`every ${every} weeks`, `toutes les ${every} semaines`),
        { repeat: { unit: 'week', every } },
      ]),
      anyWeekday.map((weekday) => [
        say('every ', 'chaque ') + format.weekdayName(weekday),
        { repeat: { weekdays: `${weekday}` } },
      ]),
    ),
  ];
}

const SLIPS = [
  (text) => text.toUpperCase(),
  (text) => text.replaceAll(' ', ' \u00a0'),
  (text) => text.normalize('NFD'),
  (text) => text.normalize('NFD').replace(/\p{M}/gu, ''),
];

describe.each(['en', 'fr'])('in %s', (language) => {
  test.each(Object.entries(READ[language]))('"%s" is %s', (title, expected) => {
    expect(outline(read(language, title))).toBe(expected);
  });

  test('over 200 ordinary titles, and doubtful endings, are left as they are', () => {
    const ordinary = readFileSync(`tests/fixtures/plain-titles-${language}.txt`, 'utf8').trim().split('\n');
    expect(new Set(ordinary).size).toBeGreaterThan(200);
    expect([...ordinary, ...IN_DOUBT[language]].filter((title) => read(language, title))).toEqual([]);
  });

  test('generated phrases are read back, in any order and however they are typed', () => {
    const anyEnding = fc
      .tuple(...phrasesIn(language))
      .chain((all) => fc.shuffledSubarray(all, { minLength: 1 }));
    fc.assert(
      fc.property(anyEnding, fc.subarray(SLIPS), (phrases, slips) => {
        const ending = slips.reduce((text, slip) => slip(text), phrases.map(([text]) => text).join(' '));
        expect(read(language, `Yoga ${ending} `).fields).toMatchObject(
          Object.assign({ title: 'Yoga' }, ...phrases.map(([, sets]) => sets)),
        );
      }),
      { numRuns: 500 },
    );
  });

  test('no text makes it throw, go back in time, or lose a word that it does not report', () => {
    const known = Object.keys(READ[language]).flatMap((title) => title.split(' '));
    const anyWord = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...known) },
      fc.string({ unit: 'binary' }),
      fc.nat(9999).map(String),
    );
    const wordsIn = (text) => (text.match(/[\p{L}\p{N}]+/gu) ?? []).sort();
    fc.assert(
      fc.property(
        fc.array(anyWord),
        fc.constantFrom({}, { date: '2027-05-01' }, { time: '' }),
        (words, byHand) => {
          const title = words.join(' ');
          const { fields, phrases } = read(language, title, {}, byHand) ?? {
            fields: { title, date: TODAY },
            phrases: [],
          };
          expect(wordsIn([fields.title, ...phrases].join(' '))).toEqual(wordsIn(title));
          expect(fields.date >= TODAY).toBe(true);
        },
      ),
      { numRuns: 3000 },
    );
  });
});

test('a time alone stays on the day that the form was opened for', () => {
  expect(outline(read('en', 'Stretch 7am', { day: '2027-01-09' }))).toBe('Stretch | 01-09 | 07:00');
});

test('a day of the month stays text when the date that was set by hand is another', () => {
  const readOn = (date) => read('en', 'Rent every 15th', {}, { date });
  expect(readOn('2027-02-10')).toBeNull();
  expect(outline(readOn('2027-02-15'))).toBe('Rent | 02-15 | 1 month');
});
