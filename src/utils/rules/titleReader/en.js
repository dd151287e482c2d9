import { after, anyOf } from './patterns';

const weekdays = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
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

const WEEKDAY = anyOf(weekdays);
const COUNT = anyOf(['\\d{1,3}', ...numbers]);
const UNIT = '(?<unit>day|week|month|year)';
const NUMBER = '(?<number>\\d{1,2})(?:st|nd|rd|th)?';
const ORDINAL = '(?<number>\\d{1,2})(?:st|nd|rd|th)';
const MONTH = `(?<month>${anyOf(months)})`;
const DATE_START = `(?:on )?(?:(?<weekday>${WEEKDAY}) )?`;
const YEAR = '(?: (?<year>\\d{4}))?';
const AT = '(?:at |@ ?)';
const CLOCK = '(?<hour>\\d{1,2})(?:[:.](?<minute>\\d\\d))?';
const namesOf = (weekday) => `(?<names>${weekday}(?:(?:,| | and | & )${weekday})*)`;

export default {
  weekdays,
  months,
  numbers,
  units,
  evening:
    /^(\w+ )?(dinner|supper)\b|^(drinks|party|movie|cinema|concert)\b|\b(evening|night|to bed|bedtime)\b/,
  lastAfternoonHour: 5,
  dawn: /\b(wake|get up|alarm|breakfast|morning|sunrise)\b/,

  phrases: {
    today: ['today'],
    tomorrow: ['tomorrow'],
    dayAfterTomorrow: ['(?:the )?day after tomorrow'],
    weekday: [`(?:on )?(?:next |this )?(?<weekday>${WEEKDAY})`],
    periodsAhead: [`in (?<count>${COUNT}) ?${UNIT}s?`],
    dayOfYear: [
      `${DATE_START}(?:the )?${NUMBER} (?:of )?${MONTH}${YEAR}`,
      `${DATE_START}${MONTH} (?:the )?${NUMBER}${YEAR}`,
    ],
    dayOfMonth: [`on the ${ORDINAL}`, `(?:on )?(?<weekday>${WEEKDAY}) (?:the )?${ORDINAL}`],
    figures: ['on (?<first>\\d{1,2})/(?<second>\\d{1,2})(?:/(?<year>\\d{4}|\\d\\d))?'],

    noon: [`${AT}?(?:12 )?(?:noon|midday)`],
    morning: [`${AT}?${CLOCK} ?a\\.?m`, `${AT}${CLOCK} in the morning`, `morning at ${CLOCK}(?: ?am)?`],
    afternoon: [
      `${AT}?${CLOCK} ?p\\.?m`,
      `${AT}${CLOCK} in the (?:afternoon|evening)`,
      `(?:afternoon|evening) at ${CLOCK}(?: ?pm)?`,
    ],
    everyMorning: [`(?:every|each) morning ${AT}?${CLOCK}(?: ?am)?`],
    everyEvening: [
      `(?:every|each) (?:afternoon|evening|night(?! ${AT}?(?:12|[1-5])\\b)) ${AT}?${CLOCK}(?: ?pm)?`,
    ],
    fullClock: [
      `${AT}?(?<hour>0|\\d\\d):(?<minute>\\d\\d)`,
      `${AT}(?<hour>\\d{1,2}) ?h ?(?<minute>\\d\\d)?`,
      '(?<hour>\\d\\d|[6-9]) ?h ?(?<minute>\\d\\d)?',
    ],
    halfClock: [
      `${AT}(?<hour>[1-9]|1[0-2])(?::(?<minute>\\d\\d)| o ?clock)?`,
      '(?<hour>[6-9]):(?<minute>\\d\\d)',
    ],
    timeAhead: [`in (?<minutes>${COUNT}) ?min(?:ute)?s?`, `in (?<hours>${COUNT}) ?(?:hours?|hrs?|h)`],

    everyPeriod: [
      `(?:every|each) ?${UNIT}`,
      `every (?:(?<other>other)|(?<count>${COUNT})) ?${UNIT}s?`,
      '(?<unit>daily|weekly|monthly|yearly|annually)',
    ],
    workingDays: ['(?:every|each) (?:week|work|working) ?day', '(?:on )?weekdays', 'every monday to friday'],
    weekends: ['(?:every|each) weekend', '(?:on|at) weekends'],
    namedWeekdays: [
      `(?:every|each) (?<other>other )?${namesOf(`${WEEKDAY}s?`)}`,
      `on ${namesOf(`${WEEKDAY}s`)}`,
    ],
    everyDayOfMonth: [
      `(?:every month|each month|monthly) on the ${NUMBER}`,
      `(?:on )?(?:the )?${ORDINAL} of (?:every|each) month`,
      `every ${ORDINAL}(?: of the month)?`,
    ],
  },

  // Each is tried on "the rest of the title > the ending".
  staysText: [
    // The ending is part of what the task is about.
    after(`for from of since until till til by before after about around than to through between and or &
      the a an my our your his their last first second third fourth next every each other all not no is was
      due starting except once twice times x \\dx`),
    / (if|whether) .*> /,
    after('opens? closes closed works runs delivers available', 'on \\w+s$|weekdays|daily|every'),
    // Names.
    after('guardian entertainment publishers', 'weekly'),
    after('seat flat apartment apt room gate row pencils?', '\\d+ ?h$'),
    / (sermon|gospel|bible) .*> \d+:\d+$/,
    after(
      `good black ash palm easter whit holy maundy shrove cyber super taco ruby blue freaky giving mothering
      remembrance bloody manic fat casual meatless pancake small tgi girl man`,
      WEEKDAY,
    ),
    /^ watch > (wednesday|the day after)/,
    after('usa psychology india', 'today'),
    after('high', 'noon'),
    after(
      'psalms? romans genesis exodus proverbs isaiah corinthians acts chapter verse ratio score',
      '\\d+:',
    ),
    / (read|study|memori[sz]e) \w+ > \d+:\d+$/,
    // Lengths of time, and quantities.
    after('sleep fast fasting wait marinate soak rest log under over within pace overtime', '\\d+ ?h'),
    after('\\d+km? km miles? marathon laps reps world ready', 'in '),
    after('look looking aim priced? valued? thermostat volume oven', 'at \\d+$'),
    after('good coffee quiz parents open games?', 'morning|afternoon|evening'),
    // A day or a repeat that was not understood would leave the time on the wrong day.
    / ((every|each)( \w+){1,2}|(on|next|this) sun|(first|last|christmas|boxing|s) (day|eve)) > /,
    after(`${WEEKDAY}s weekends`),
    after(
      'yesterday tonight tmrw? week weekend month mon tues? wed thu thurs? fri sat \\d+[/.-]\\d[\\d/.-]*',
    ),
    new RegExp(
      ` (?:\\d+(?:st|nd|rd|th)|this|in ${anyOf(months)}|(?:this|tomorrow|${WEEKDAY}) (?:morning|afternoon|evening|night)) > (?:at |\\d|noon|morning|afternoon|evening)`,
    ),
  ],
};
