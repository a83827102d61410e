import type {times as malay} from '../ms/times';

export const times: typeof malay = {
  home: {
    changeZone: '{{place}}. Change zone',
    next: 'Next · {{prayer}} {{time}}',
    nextTomorrow: 'Next · {{prayer}} tomorrow {{time}}',
    nextSyuruk: 'Subuh ends · {{prayer}} {{time}}',
    tomorrow: 'Tomorrow’s times',
    timeLeft: '{{hours}} h {{minutes}} min left',
    latestActivities: 'Latest activities',
  },
  times: {
    date: 'Date',
    heading: 'Prayer times for {{place}}',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    sideways: 'Swipe for more times ›',
    openDay: 'Shows all of today’s times',
    hijriShifted: 'Hijri date adjusted by {{shift}}',
    official: '{{hijri}} (official date)',
    malaysianTime: 'Malaysian time (UTC+8)',
    sheet: 'A timetable to print',
    sheetBody:
      'This month on one A4 sheet, for a surau’s notice board or for home.',
    openSheet: 'Open sheet',
    shareSheet: 'Share link',
  },
  absence: {
    failed: 'Prayer times could not be loaded',
    failedBody:
      'Connect to the internet once, and the times will be kept for use offline.',
    unpublished: 'Not published yet',
    unpublishedBody:
      'The times will show as soon as the authority publishes them.',
    recalled: 'These times were withdrawn',
    recalledBody:
      'The authority is correcting this month’s timetable. Until then, ask a mosque near you.',
    zoneEnded: 'Your zone has changed',
    zoneEndedBody: 'Confirm your new zone to see the right times.',
    beforeZone: 'This zone did not exist yet',
    beforeZoneBody: 'Its timetable starts on the day that it came into force.',
  },
  zones: {
    title: 'Choose a zone',
    welcome: 'Welcome to Serambi',
    welcomeBody: 'Choose your area to see its official prayer times.',
    search: 'Town or zone',
    allStates: 'All states',
    oneZone: '1 zone',
    manyZones: '{{zones}} zones',
    confirmTitle: 'Confirm your zone',
    confirmBody: 'These places are nearest to you.',
    confirm: 'Use this zone',
    malaysiaOnly: 'These prayer times are for Malaysia only.',
    tooFar:
      'You are far from every zone. The times are for Malaysia only; choose a zone from the list.',
    changes:
      'Your zone, {{place}}, changes from {{date}}. Confirm the new one so that your times stay right.',
    successorOfTown: 'The new zone for {{town}} is {{code}}: {{name}}.',
    successor:
      'The nearest new zone is {{code}}: {{name}}. Check that it covers your area.',
    useCode: 'Use {{code}}',
    chooseFromList: 'Choose from the list',
    chooseNew: 'Choose a new zone',
    willMove: 'Your zone becomes {{place}} on {{date}}.',
  },
  fast: {
    today: 'Day {{number}} of the fast',
    tomorrow: 'Tomorrow is day {{number}} of the fast',
    imsak: 'Imsak',
    maghrib: 'Break the fast',
    until: {
      imsak: 'Imsak in',
      maghrib: 'Break the fast in',
    },
    awaitsAnnouncement: 'Awaits the official announcement.',
  },
  year: {
    title: 'Islamic year',
    today: 'Today',
    tomorrow: 'Tomorrow',
    daysLeft: 'In {{days}} days',
    awaitsSighting: 'Subject to the sighting of the moon',
    none: 'No more occasions in the timetable so far',
    source: 'Dates follow the official calendar, as far as it is published.',
  },
  occasion: {
    maalHijrah: 'Maal Hijrah',
    asyura: 'Day of Asyura',
    maulid: 'Maulidur Rasul',
    israkMikraj: 'Israk Mikraj',
    ramadan: 'Start of Ramadan',
    nuzul: 'Nuzul Al-Quran',
    aidilfitri: 'Aidilfitri',
    arafah: 'Day of Arafah',
    aidiladha: 'Aidiladha',
  },
};
