import type {tools as malay} from '../ms/tools';

export const tools: typeof malay = {
  reminders: {
    title: 'Reminders',
    intro:
      'Choose the times to be reminded of. Reminders work without the internet.',
    until: 'Scheduled until {{date}}, and extended each time you open Serambi.',
    noTimes: 'There are no prayer times to schedule for now.',
    onTime: 'At the time',
    before: '{{minutes}} min before',
    offsetOf: 'Minutes before {{prayer}}',
    blocked: 'Notifications are not allowed, so reminders are off.',
    mayBeLate:
      'Reminders may be late. Allow “Alarms and reminders” for Serambi.',
    failed: 'Reminders could not be scheduled.',
    test: 'Send a test notification',
  },
  notice: {
    channel: 'Prayer reminders',
    testTitle: 'Test notification',
    testBody: 'This is how your reminders will look and sound.',
    closingTitle: 'Open Serambi to keep your reminders',
    closingBody: 'No more are scheduled until you open the app.',
    prayer: {
      due: {
        title: '{{prayer}} {{time}}',
        body: 'It is time for {{prayer}}.',
      },
      early: {
        title: '{{minutes}} min until {{prayer}}',
        body: '{{prayer}} will be at {{time}}.',
      },
    },
    syuruk: {
      due: {
        title: '{{prayer}} {{time}}',
        body: 'The time for Subuh has ended.',
      },
      early: {
        title: '{{minutes}} min until Subuh ends',
        body: '{{prayer}} will be at {{time}}.',
      },
    },
  },
  location: {
    use: 'Use my location',
    update: 'Update my location',
    denied: 'Location is not allowed. You can still choose a place yourself.',
    unavailable:
      'Your position could not be found. Check that the phone’s location is on, then try again.',
  },
  direction: {
    n: 'North',
    ne: 'North-east',
    e: 'East',
    se: 'South-east',
    s: 'South',
    sw: 'South-west',
    w: 'West',
    nw: 'North-west',
  },
  qibla: {
    fromPosition: 'from north · your location',
    fromZone: 'from north · centre of zone {{code}}',
    dial: 'Qibla compass',
    aligned: 'You are facing the qibla',
    turn: {
      left: 'Turn {{degrees}}° left',
      right: 'Turn {{degrees}}° right',
    },
    calibrate:
      'The compass is unsure. Keep the phone away from metal and magnets, then move it in a figure of eight.',
    noCompass:
      'This phone has no compass, so the dial does not turn. Measure the angle above clockwise from north.',
    sun: {
      left: 'The qibla is {{degrees}}° left of the sun',
      right: 'The qibla is {{degrees}}° right of the sun',
      towards: 'The qibla is towards the sun',
      useShadow:
        'Stand with your shadow straight behind you, then turn. Do not look at the sun.',
    },
  },
  mosques: {
    title: 'Nearby Mosques',
    radius: 'Search radius',
    map: 'Map of mosques within {{radius}} km',
    fromPosition: 'Searching from your location',
    fromPlace: 'Searching from {{origin}}',
    zoneCentre: 'the centre of zone {{code}}',
    pickTown: 'Pick a town',
    widen: 'No mosques found; widen the radius',
    noneAtWidest: 'No mosques found; try another town',
    searchWithin: 'Search within {{radius}}',
    failed: 'The mosques could not be loaded.',
    straightLine: 'In a straight line',
    openInMaps: 'Open in maps',
  },
  tasbih: {
    count: 'Count',
    outOf: 'of {{target}}',
    reached: 'Target reached',
    capped: 'Highest count',
    target: 'Target',
    custom: 'Custom',
    customTitle: 'Custom target',
    reset: 'Reset',
    wasReset: 'The count was reset',
    saveTitle: 'Save session',
    editTitle: 'Edit session',
    deleteTitle: 'Delete this session?',
    label: 'Label',
    labelError: 'Enter a label of 1 to {{max}} characters.',
    sessions: 'Saved sessions',
    sessionDetail: 'Target {{target}} · {{when}}',
    noSessions:
      'Tap the circle to count. The sessions that you save will show here.',
  },
};
