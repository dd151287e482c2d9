import { after, anyOf, anywhereAfter, dashBetween, mentions } from './patterns';

const fullWeekdays = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const shortWeekdays = ['mon', 'tues?', 'weds?', 'thu|thurs?', 'fri', 'sat', 'sun'];
const weekdays = fullWeekdays.map((name, index) => `${name}|${shortWeekdays[index]}`);
const months = [
  'january|jan',
  'february|feb',
  'march|mar',
  'april|apr',
  'may',
  'june|jun',
  'july|jul',
  'august|aug',
  'september|sept?',
  'october|oct',
  'november|nov',
  'december|dec',
];
const numbers = ['one|an?', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const units = ['day|daily', 'week|weekly', 'month|monthly', 'year|yearly|annually'];
const parts = ['morning', 'afternoon', 'evening|night'];

const WEEKDAY = anyOf(fullWeekdays);
const COUNT = anyOf(['\\d{1,3}', ...numbers]);
const UNIT = '(?<unit>day|week|month|year)';
const NUMBER = '(?<number>\\d{1,2})(?:st|nd|rd|th)?';
const ORDINAL = '(?<number>\\d{1,2})(?:st|nd|rd|th)';
const MONTH = `(?<month>${anyOf(months)})`;
const DATE_START = `(?:on )?(?:(?<weekday>${anyOf(weekdays)}) )?`;
const PART = `(?<part>${anyOf(parts)})s?`;
const AND_PART = `(?: ${PART})?`;
const EVERY = '(?:every|each)';
const YEAR = '(?: (?<year>\\d{4}))?';
const AT = '(?:at |@ ?)';
const CLOCK = '(?<hour>\\d{1,2})(?:[:.](?<minute>\\d\\d))?';
const namesOf = (weekday) => `(?<names>${weekday}(?:(?:,| |/| and | & )${weekday})*)`;

export default {
  weekdays,
  months,
  numbers,
  units,
  parts,
  weekdaySpan: dashBetween(WEEKDAY),

  // For an hour from 1 to 12.
  countsToTwelve: true,
  firstMorningHour: 6,
  dawn: mentions('wake alarm breakfast morning sunrise', 'get up'),
  evening: mentions(
    'bedtime',
    '^(?:dinner|supper|drinks)',
    '^(?:pub|party|movie|cinema|concert|bed|sleep)$',
    '^meet .*for (?:dinner|drinks)',
    'to bed',
    'lights out',
  ),
  maybeEvening: mentions('dinner supper drinks pub party movie cinema concert evening night'),

  phrases: {
    today: ['today', `this ${PART}`, 'to(?<part>night)'],
    tomorrow: [`tomorrow${AND_PART}`],
    dayAfterTomorrow: ['(?:the )?day after tomorrow'],
    weekday: [`(?:on )?(?:next |this coming |(?<mayBeToday>this ))?(?<weekday>${WEEKDAY})${AND_PART}`],
    periodsAhead: [`in (?<count>${COUNT}) ?${UNIT}s?`],
    dayOfYear: [
      `${DATE_START}(?:the )?${NUMBER} (?:of )?${MONTH}${YEAR}`,
      `${DATE_START}${MONTH} (?:the )?${NUMBER}${YEAR}`,
    ],
    dayOfMonth: [`on the ${ORDINAL}`, `(?:on )?(?<weekday>${WEEKDAY}) (?:the )?${ORDINAL}`],
    figures: ['on (?<first>\\d{1,2})/(?<second>\\d{1,2})(?:/(?<year>\\d{4}|\\d\\d))?'],

    noon: [`${AT}?(?:12 )?(?:noon|midday)`],
    morning: [`${AT}?${CLOCK} ?a\\.?m`, `${AT}${CLOCK} in the morning`],
    afternoon: [`${AT}?${CLOCK} ?p\\.?m`, `${AT}${CLOCK} in the (?:afternoon|evening)`],
    halfClock: [
      `${AT}(?<hour>[1-9]|1[0-2])(?::(?<minute>\\d\\d)| o ?clock)?`,
      '(?<hour>[6-9]|1[0-2]):(?<minute>\\d\\d)',
    ],
    // Without "at", 1h to 12h are lengths of time.
    fullClock: [
      `${AT}?(?<hour>0|\\d\\d):(?<minute>\\d\\d)`,
      `${AT}(?<hour>\\d{1,2}) ?h ?(?<minute>\\d\\d)?`,
      '(?<hour>0\\d|1[3-9]|2[0-3]) ?h ?(?<minute>\\d\\d)?',
    ],
    timeAhead: [
      `in (?<minutes>${COUNT}) ?min(?:ute)?s?`,
      `in (?<hours>${COUNT}) ?(?:hours?|hrs?|h)`,
      'in (?<half>half) an hour',
    ],

    everyDay: [`${EVERY} ${PART}`],
    everyPeriod: [
      `${EVERY} ?${UNIT}`,
      `every (?:(?<other>other)|(?<count>${COUNT})) ?${UNIT}s?`,
      '(?<unit>daily|weekly|monthly|yearly|annually)',
    ],
    workingDays: [`${EVERY} (?:week|work|working) ?day${AND_PART}`, '(?:on )?weekdays'],
    weekends: [`${EVERY} weekend`, '(?:on|at) weekends'],
    namedWeekdays: [
      `${EVERY} (?<other>other )?${namesOf(`${WEEKDAY}s?`)}${AND_PART}`,
      `(?:weekly |every week )?on ${namesOf(`${WEEKDAY}s`)}`,
    ],
    spanOfWeekdays: [`${EVERY} (?<from>${WEEKDAY})(?:~| to | through )(?<to>${WEEKDAY})`],
    everyDayOfMonth: [
      `(?:${EVERY} month|monthly) on the ${NUMBER}`,
      `(?:on )?(?:the )?${ORDINAL} (?:(?:of )?${EVERY} month|monthly)`,
      `every ${ORDINAL}(?: of the month)?`,
    ],
  },

  dayOrRepeat: mentions(
    'every everyday each days weeks? weekdays? weekends? months? fortnight tmrw? \\d+/\\d\\d',
    `(?:${WEEKDAY}s?|yesterday|today|tonight|tomm?orr?ow)(?! s\\b)`,
    `(?:(?<!the )${anyOf(shortWeekdays)}|this|nightly|fortnightly|quarterly|\\d+(?:st|nd|rd|th))$`,
    `^${anyOf(shortWeekdays.slice(0, 5))}`,
    'on the \\d+(?:st|nd|rd|th)(?! floor)',
    `\\d+(?:st|nd|rd|th)? ?(?:of )?${anyOf(months)}`,
    `${anyOf(months)} \\d+\\w*`,
    `in ${anyOf(months)}`,
    '(?:a|per|first|last|christmas|boxing|s) (?:day|eve)',
  ),

  // Each is tried on "the rest of the title > the ending".
  staysText: [
    // The ending is part of what the task is about.
    after(`for from of since until till til by before after about around than to through between and or & / \\+
      with vs but the a an my our your his their last past first second third fourth next every each other all not
      no is was due starting except once twice times x \\dx dated sent received happened expires? expired`),
    anywhereAfter('if whether'),
    after('opens? closes closed works runs delivers available', 'on \\w+s$|weekdays|daily|every|at \\d+$'),
    // Names.
    after('guardian entertainment publishers farmers team marketing sales join', 'daily|weekly|monthly'),
    after('seat flat apartment apt room gate row pencils?', '\\d+ ?h$'),
    anywhereAfter('sermon gospel bible reflect', '\\d+:\\d+$'),
    after(
      `good black ash palm easter whit holy maundy shrove cyber super taco ruby blue freaky giving mothering
      remembrance bloody manic fat casual meatless pancake small tgi girl man given`,
      WEEKDAY,
    ),
    /^ watch > (wednesday|the day after)/,
    after('usa psychology india', 'today'),
    after('high', 'noon'),
    after(
      `psalms? romans genesis exodus proverbs isaiah jeremiah corinthians acts chapter verse ratio score video
      screen`,
      '\\d+:',
    ),
    / (read|study|memori[sz]e|look up) \w+ > \d+:\d+$/,
    // Lengths of time, and quantities.
    after('sleep fast fasting wait marinate soak rest log under over within pace overtime', '\\d+ ?h'),
    after('\\d+km? km miles? marathon laps reps world ready', 'in '),
    /^ (lose|gain|learn|master|save|solve) .*> in /,
    after('look looking aim priced? valued? thermostat heating fridge dial volume oven shares', 'at \\d+$'),
    anywhereAfter('dilute mix brew scale print', 'at 1:\\d+$'),
    anywhereAfter('flight airport', '(.* )?at [3-5](:\\d+)?$'),
    // Part of a day or a repeat that was not understood.
    / ((every|each)( \w+){1,2}|(on|next|this) sun|(first|last|christmas|boxing|s) (day|eve)) > /,
    new RegExp(`\\d(?:st|nd|rd|th) (?:> )?${WEEKDAY}`),
    after(`${WEEKDAY}s weekends yesterday tmrw? weeks? weekend month fortnightly biweekly quarterly mon tues? wed thu
      thurs? fri sat \\d+[/.-]\\d[\\d/.-]*`),
    after(`\\d\\d? ${numbers.join(' ')} bi semi half`, 'weekly|monthly|yearly|annually'),
    after('\\d\\d?', `${anyOf(months)} \\d\\d$`),
    after('\\d+(?:st|nd|rd|th)', `${EVERY} |daily|weekly|monthly|yearly`),
  ],
};
