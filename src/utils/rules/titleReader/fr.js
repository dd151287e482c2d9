import { after, anyOf, anywhereAfter, dashBetween, mentions } from './patterns';

const weekdays = ['lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi', 'dimanche'];
const months = [
  'janvier|janv?',
  'fevrier|fevr?',
  'mars',
  'avril|avr',
  'mai',
  'juin',
  'juillet|juill?',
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
const parts = ['matin', 'apres midi|aprem', 'soir|nuit'];

const WEEKDAY = anyOf(weekdays);
const COUNT = anyOf(['\\d{1,3}', ...numbers]);
const UNIT = '(?<unit>jour|semaine|mois|an|annee)s?';
const NUMBER = '(?<number>\\d{1,2})(?: ?er)?';
const EVERY = '(?:chaque|tou(?:s|t|tes?) les)';
const PART = `(?<part>${anyOf(parts)})s?`;
const AND_PART = `(?: ${PART})?`;
const AT = '(?:a |vers )';
const MINUTES = '(?: ?(?:h|heures?)(?: ?(?<minute>\\d\\d))?)';
const CLOCK = `(?<hour>\\d{1,2})${MINUTES}`;

export default {
  weekdays,
  months,
  numbers,
  units,
  parts,
  weekdaySpan: dashBetween(WEEKDAY),

  // For an hour from 1 to 9. "À 3h" is written for the night and said for the afternoon.
  countsToTwelve: false,
  firstMorningHour: 5,
  dawn: mentions('reveil(?:ler)? lever matin nuit', 'petit dejeuner'),
  evening: mentions('^(?:diner|souper|soiree|apero|gouter) coucher'),
  maybeEvening: mentions('diner souper soiree apero gouter soir ^(?:resto|restaurant|cinema|concert)'),

  phrases: {
    today: ['aujourd ?hui', `(?:ce|cet|cette) ${PART}`],
    tomorrow: [`demain${AND_PART}`],
    dayAfterTomorrow: [`apres ?demain${AND_PART}`],
    weekday: [
      `(?:(?<mayBeToday>ce) )?(?<weekday>${WEEKDAY})${AND_PART}`,
      `(?:ce )?(?<weekday>${WEEKDAY}) prochain`,
    ],
    periodsAhead: [`dans (?<count>${COUNT}) ?${UNIT}`],
    dayOfYear: [
      `(?:le )?(?:(?<weekday>${WEEKDAY}) )?${NUMBER} (?<month>${anyOf(months)})(?: (?<year>\\d{4}))?`,
    ],
    dayOfMonth: [`le ${NUMBER}`, `(?:le )?(?<weekday>${WEEKDAY}) ${NUMBER}`],
    figures: ['le (?<first>\\d{1,2})/(?<second>\\d{1,2})(?:/(?<year>\\d{4}|\\d\\d))?'],

    noon: [`(?:${AT}|ce )?midi`],
    morning: [`${AT}?${CLOCK} du matin`],
    afternoon: [`${AT}?${CLOCK} (?:du soir|de l apres midi)`],
    // Without "à", 1h to 5h and any number of "heures" are lengths of time.
    halfClock: [
      `${AT}(?<hour>[1-9])${MINUTES}`,
      `${AT}(?<hour>[1-9]):(?<minute>\\d\\d)`,
      '(?<hour>[6-9])(?: ?h ?|:(?=.))(?<minute>\\d\\d)?',
    ],
    fullClock: [
      `${AT}${CLOCK}`,
      '(?<hour>\\d\\d|0) ?h ?(?<minute>\\d\\d)?',
      `${AT}?(?<hour>\\d\\d|0):(?<minute>\\d\\d)`,
    ],
    timeAhead: [
      `dans (?<minutes>${COUNT}) ?(?:minutes?|min|mn)`,
      `dans (?<hours>${COUNT}) ?(?:heures?|h)(?: ?(?<minutes>\\d\\d))?`,
      'dans une (?<half>demie?) heure',
    ],

    everyDay: [`${EVERY} ${PART}`],
    everyPeriod: [
      `${EVERY} (?:(?<count>${COUNT}) ?)?${UNIT}`,
      `(?:une?|1) ${UNIT} (?<other>sur (?:deux|2))`,
      '(?<unit>(?:quotidienne|hebdomadaire|mensuelle|annuelle)ment)',
    ],
    workingDays: [
      `${EVERY} jours? (?:de semaine|en semaine|ouvres?|ouvrables?)`,
      'en semaine',
      'les jours (?:de semaine|ouvres)',
    ],
    weekends: [`${EVERY} week ?ends?`],
    namedWeekdays: [
      `${EVERY} (?<names>${WEEKDAY}s?(?:(?:,| | & | et | et les | et chaque )${WEEKDAY}s?)*)${AND_PART}`,
      `les (?<names>${WEEKDAY}s(?:(?:,| | et | et les )${WEEKDAY}s)*)${AND_PART}`,
      `(?:un|1) (?<names>${WEEKDAY}) (?<other>sur (?:deux|2))`,
      `${EVERY} (?:(?<count>${COUNT}) )?semaines? le (?<names>${WEEKDAY})`,
    ],
    spanOfWeekdays: [`${EVERY} (?:jours? du )?(?<from>${WEEKDAY})(?:~| au )(?<to>${WEEKDAY})`],
    everyDayOfMonth: [
      `${EVERY} ${NUMBER} du mois`,
      `le ${NUMBER} (?:de )?${EVERY} mois`,
      `${EVERY} mois le ${NUMBER}`,
    ],
  },

  dayOrRepeat: mentions(
    `${WEEKDAY}s? lun mar ven vend dim hier aujourd\\w* auj ajd demain demin 2main dem tlj quotidien(?:ne)?
    jours semaines? sem weekends? mois quinzaines? trimestres? \\d+/\\d\\d`,
    `(?:\\d+|1er|premier|en) ?${anyOf(months)}`,
    `(?:${EVERY}|ts les) (?:${UNIT}|${anyOf(parts)}s?|midis?|\\d+)`,
    'week ends?',
    'le \\d+',
    '(?:par|un|1) jour',
    // These are also a game and the sea.
    '(?<!\\b(?:de|en|la|le|un|soiree) )(?:jeu|mer)$',
  ),

  // Each is tried on "the rest of the title > the ending".
  staysText: [
    // The ending is part of what the task is about.
    after(`pour de du d des depuis jusqu jusque avant apres pendant durant entre ici a au aux en dans par sur
      sous sans avec contre et ou & / \\+ que le la les l un une ce cet mon ton son notre votre leur dernier premier
      deuxieme troisieme \\d+(?:er|e|eme) prochain chaque tous sauf pas est fois x \\dx envoyee?s? perimee?s? expire`),
    / (si|s ils?) .*> /,
    / (mail|courrier|colis|lettre|message|devis|facture) recue?s? > /,
    /^ (trouver|chercher) .*> en semaine/,
    after('ouverte?s? fermee?s?', `(?:les )?${WEEKDAY}s\\b|${EVERY}`),
    // Names, and numbers to call or to ride.
    after('cyber joyeux bon beau vivement', WEEKDAY),
    after('r?appeler contacter composer prendre faire choisir jouer', 'le \\d+$'),
    after('acheter manger prendre', '\\d+ mars$'),
    after('siege place porte batiment crayons? mines?', '\\d+ ?h$'),
    / (lire|relire|mediter) \w+ > \d+:\d+$/,
    after('format ratio score', '\\d+:'),
    // Lengths of time.
    after(
      `jeuner? intermittent attendre cuire lever charger travailler marcher rando randonnee duree autonomie forfait
      supp? moins minimum maximum facturer pointer rattraper poser reviser`,
      '\\d+ ?h',
    ),
    anywhereAfter('dormir sommeil mariner reposer tremper secher pousser', '\\d+ ?h( ?\\d+)?$'),
    // Part of a day, a time or a repeat that was not understood.
    new RegExp(
      ` (?:${EVERY} (?:midis?|quinzaines?|trimestres?|heures?|\\d+(?: \\w+)?)|${WEEKDAY} en \\w+) > `,
    ),
    after('hier semaine prochaine weekend end mois lun mar ven dim \\d+[/.-]\\d[\\d/.-]*'),
    / (de|entre) \d+h?\d* > (a |\d)/,
  ],
};
