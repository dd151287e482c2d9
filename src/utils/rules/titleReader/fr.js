import { after, anyOf } from './patterns';

const weekdays = ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'];
const months = [
  'janvier|janv',
  'fevrier|fevr?',
  'mars',
  'avril|avr',
  'mai',
  'juin',
  'juillet|juil',
  'aout',
  'septembre|sept',
  'octobre|oct',
  'novembre|nov',
  'decembre|dec',
];
const numbers = [
  'une?',
  'deux',
  'trois',
  'quatre',
  'cinq',
  'six',
  'sept',
  'huit',
  'neuf',
  'dix',
  'onze',
  'douze',
  'treize',
  'quatorze',
  'quinze',
];
const units = [
  'jour|quotidiennement',
  'semaine|hebdomadairement',
  'mois|mensuellement',
  'an|annee|annuellement',
];

const WEEKDAY = anyOf(weekdays);
const COUNT = anyOf(['\\d{1,3}', ...numbers]);
const UNIT = '(?<unit>jour|semaine|mois|an|annee)s?';
const NUMBER = '(?<number>\\d{1,2})(?: ?er)?';
const EVERY = '(?:chaque|tous les|toutes les)';
const AT = '(?:a |vers )';
const MINUTES = '(?: ?(?:h|heures?)(?: ?(?<minute>\\d\\d))?)';
const CLOCK = `(?<hour>\\d{1,2})${MINUTES}`;

export default {
  weekdays,
  months,
  numbers,
  units,
  evening: /^(diner|souper|soiree|apero|gouter)\b/,
  lastAfternoonHour: 0,

  phrases: {
    today: ['aujourd ?hui'],
    tomorrow: ['demain'],
    dayAfterTomorrow: ['apres ?demain'],
    weekday: [`(?:ce )?(?<weekday>${WEEKDAY})(?: prochain)?`],
    periodsAhead: [`dans (?<count>${COUNT}) ?${UNIT}`],
    dayOfYear: [
      `(?:le )?(?:(?<weekday>${WEEKDAY}) )?${NUMBER} (?<month>${anyOf(months)})(?: (?<year>\\d{4}))?`,
    ],
    dayOfMonth: [`le ${NUMBER}`, `(?:le )?(?<weekday>${WEEKDAY}) ${NUMBER}`],
    figures: ['le (?<first>\\d{1,2})/(?<second>\\d{1,2})(?:/(?<year>\\d{4}|\\d\\d))?'],

    noon: [`(?:${AT}|ce )?midi`],
    morning: [`${AT}?${CLOCK} du matin`, `matin ${AT}?${CLOCK}`],
    afternoon: [`${AT}?${CLOCK} (?:du soir|de l apres midi)`, `(?:soir|apres midi) ${AT}?${CLOCK}`],
    everyMorning: [`${EVERY} matins? ${AT}?${CLOCK}`],
    everyEvening: [`${EVERY} (?:soir|apres midi)s? ${AT}?${CLOCK}`],
    // Without "à", 1h to 5h and any number of "heures" are lengths of time.
    fullClock: [
      `${AT}(?![1-9]\\D)${CLOCK}`,
      '(?<hour>\\d\\d|[06-9]) ?h ?(?<minute>\\d\\d)?',
      `${AT}(?<hour>\\d{1,2}):(?<minute>\\d\\d)`,
      '(?<hour>\\d\\d|[06-9]):(?<minute>\\d\\d)',
    ],
    halfClock: [`${AT}(?<hour>[1-9])${MINUTES}`],
    timeAhead: [
      `dans (?<minutes>${COUNT}) ?(?:minutes?|min|mn)`,
      `dans (?<hours>${COUNT}) ?(?:heures?|h)(?: ?(?<minutes>\\d\\d))?`,
    ],

    everyPeriod: [
      `${EVERY} (?:(?<count>${COUNT}) ?)?${UNIT}`,
      `une? ${UNIT} (?<other>sur (?:deux|2))`,
      '(?<unit>(?:quotidienne|hebdomadaire|mensuelle|annuelle)ment)',
    ],
    workingDays: [
      `${EVERY} jours? (?:de semaine|en semaine|ouvres?|ouvrables?)`,
      'en semaine',
      'les jours (?:de semaine|ouvres)',
    ],
    weekends: [`${EVERY} week ?ends?`],
    namedWeekdays: [
      `${EVERY} (?<names>${WEEKDAY}s?(?:(?:,| | et | et les | et chaque )${WEEKDAY}s?)*)`,
      `les (?<names>${WEEKDAY}s(?:(?:,| | et | et les )${WEEKDAY}s)*)`,
      `un (?<names>${WEEKDAY}) (?<other>sur (?:deux|2))`,
    ],
    everyDayOfMonth: [
      `${EVERY} ${NUMBER} du mois`,
      `le ${NUMBER} de chaque mois`,
      `${EVERY} mois le ${NUMBER}`,
    ],
  },

  // Each is tried on "the rest of the title > the ending".
  staysText: [
    // The ending is part of what the task is about.
    after(`pour de du d des depuis jusqu jusque avant apres pendant durant entre ici a au aux en dans par sur
      sous sans et ou & que le la les l un une ce cet mon ton son notre votre leur dernier premier deuxieme
      troisieme prochain chaque tous sauf pas est fois x \\dx`),
    / (si|s ils?) .*> /,
    /^ (trouver|chercher) .*> en semaine/,
    // Names, and numbers to call or to ride.
    after('cyber joyeux bon beau', WEEKDAY),
    after('appeler composer prendre faire choisir jouer', 'le \\d+$'),
    after('acheter manger prendre', '\\d+ mars$'),
    after('siege place porte crayons? mines?', '\\d+ ?h$'),
    // Lengths of time.
    after(
      `dormir sommeil jeuner? intermittent attendre mariner reposer tremper cuire secher lever charger
      travailler marcher rando randonnee duree autonomie forfait supp?`,
      '\\d+ ?h',
    ),
    // A day or a repeat that was not understood would leave the time on the wrong day.
    new RegExp(
      ` (?:${EVERY} (?:nuits?|midis?|quinzaines?|trimestres?|heures?|\\d+(?: \\w+)?)|${WEEKDAY} en \\w+|aprem) > `,
    ),
    after('hier semaine prochaine weekend end mois lun mar ven dim \\d+[/.-]\\d[\\d/.-]*'),
    new RegExp(` (?:(?:de|entre) \\d+h?\\d*|en ${anyOf(months)}) > (?:a |\\d)`),
  ],
};
