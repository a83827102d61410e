import {calendar as malay} from '../ms/calendar';

// Malaysian English keeps the Malay names of the prayers and the Hijri months.
export {prayer} from '../ms/calendar';

export const calendar: typeof malay = {
  ...malay,
  months: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  monthsShort: [
    'Jan',
    'Feb',
    'Mar',
    'Apr',
    'May',
    'Jun',
    'Jul',
    'Aug',
    'Sep',
    'Oct',
    'Nov',
    'Dec',
  ],
  weekdays: [
    'Sunday',
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
  ],
  weekdaysShort: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  periods: {morning: 'am', noon: 'pm', afternoon: 'pm', night: 'pm'},
};
