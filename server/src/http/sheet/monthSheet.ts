import {prayer as en} from '../../../../src/locales/en/calendar';
import {prayer as ms} from '../../../../src/locales/ms/calendar';
import {monthOf, partsOf, weekdayOf} from '../../../../src/model/calendar';
import {dateTextFor, type DateText} from '../../../../src/model/dateText';
import {isRamadan} from '../../../../src/model/fast';
import type {Language} from '../../../../src/model/fields';
import {groupBy} from '../../../../src/model/lists';
import {
  DAY_TIMES,
  type DayTime,
  type PrayerDay,
} from '../../../../src/model/prayerDay';
import type {Zone} from '../../../../src/model/zone';
import {lifeOf} from '../snapshot/timetables';
import {html, type Markup} from './html';
import {MOSQUE_DRAWING} from './mosqueDrawing';
import {page, PRINT, WORDS} from './page';

interface Wording {
  language: Language;
  issuerName: string;
}

const FRIDAY = 5;
/** Past this many letters, a zone's list of districts is set smaller. */
const LONG_NAME = 90;

/** The name in a date such as "7 Kha" or "28 Rejab 1448". */
const nameIn = (date: string): string => date.split(' ')[1];

const dateCell = (date: string, full: string, short: string): Markup =>
  html`<b>${partsOf(date).day}</b> <span class="full">${full}</span>
    <span class="short">${short}</span>`;

function row(day: PrayerDay, columns: DayTime[], text: DateText): Markup {
  const {date, hijri} = day;
  const weekday = weekdayOf(date);
  const gregorianDay = dateCell(
    date,
    text.weekday(weekday),
    nameIn(text.dayOfMonth(date)),
  );
  const hijriDay = dateCell(
    hijri,
    nameIn(text.hijri(hijri)),
    nameIn(text.shortHijri(hijri)),
  );
  const times = columns.map(name => {
    const time = day[name];
    const digits = time ? text.digits(time) : '–';
    const marked = isRamadan(day) && (name === 'imsak' || name === 'maghrib');
    const cell = marked ? html`<mark>${digits}</mark>` : digits;
    return html`<td class="time">${cell}</td>`;
  });
  return html`<tr class="${weekday === FRIDAY && 'friday'}">
    <th class="day" scope="row">${gregorianDay}</th>
    <td class="day">${hijriDay}</td>
    ${times}
  </tr>`;
}

function section(
  zone: Zone,
  days: PrayerDay[],
  {language, issuerName}: Wording,
): Markup {
  const words = WORDS[language];
  const names = {ms, en}[language];
  const text = dateTextFor(language, false);
  const columns = DAY_TIMES.filter(name => days.some(day => day[name]));
  const headings = columns.map(
    name => html`<th class="time" scope="col">${names[name]}</th>`,
  );
  const month = text.month(monthOf(days[0].date));

  return html`<section class="month">
    <header>
      ${MOSQUE_DRAWING}
      <h1><small>${words.title}</small> ${month}</h1>
      <p>${text.hijriSpan(days[0].hijri, days[days.length - 1].hijri)}</p>
      <h2 class="${zone.name.length > LONG_NAME && 'long'}">${zone.name}</h2>
      <p>${words.zone} ${zone.code} · ${zone.state}</p>
    </header>
    <table style="--days: ${days.length}">
      <thead>
        <tr>
          <th class="day" scope="col">${words.date}</th>
          <th class="day" scope="col">${words.hijri}</th>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${days.map(day => row(day, columns, text))}
      </tbody>
    </table>
    <footer>
      <div>
        ${days.some(isRamadan) && html`<p><mark>${words.fast}</mark></p>`}
        <p>${words.clockNote}</p>
        <p>${words.moonNote}</p>
      </div>
      <p>${words.issuedBy} <b>${issuerName}</b></p>
    </footer>
  </section>`;
}

/**
 * One A4 page for a month's days. A code that passes to another place within
 * the month gets a page for each, so that no time stands under the wrong name.
 */
export function monthSheet(
  lives: Zone[],
  days: PrayerDay[],
  wording: Wording,
): string {
  const {language} = wording;
  const {title, print} = WORDS[language];
  const month = dateTextFor(language, false).month(monthOf(days[0].date));
  const sections = [...groupBy(days, day => lifeOf(day, lives))].map(
    ([zone, own]) => zone !== undefined && section(zone, own, wording),
  );
  return page(
    language,
    `${title} ${days[0].zoneCode} · ${month}`,
    html`<button onclick="${PRINT}">${print}</button>${sections}`,
  );
}
