import {
  closingTime,
  findOvernightClose,
  shiftOn,
  type Timetable,
} from '@rumfa/contract/businesses/hours';
import { formatPhone } from '@rumfa/contract/core/contact';
import { html, type Markup } from '@rumfa/contract/core/html';
import {
  datesBetween,
  formatDate,
  lagosDate,
  lagosTime,
  shiftDate,
} from '@rumfa/contract/core/lagos-time';
import { getThumbnailUrl } from '@rumfa/contract/media/schemas';

import { renderLabelledValues } from './layout';
import type { Storefront } from './storefront';

function describeHours(timetable: Timetable, date: string): string {
  const shift = shiftOn(timetable, date);
  if (!shift) return 'Closed';
  const [opensAt, closesAt] = [shift.start, shift.end].map(lagosTime);
  return opensAt === closesAt ? 'Open 24 hours' : `${opensAt}–${closesAt}`;
}

/** Starts with the closing time of last night's shift while that shift is still in progress. */
export function describeHoursToday(timetable: Timetable, now: Date): string {
  const today = lagosDate(now);
  const hours = describeHours(timetable, today);
  const overnightClose = findOvernightClose(timetable, today);
  if (!overnightClose || overnightClose <= now) return hours;
  const joinsNextShift = closingTime(timetable, now)?.getTime() !== overnightClose.getTime();
  return joinsNextShift
    ? hours
    : `Open until ${lagosTime(overnightClose)}, then ${hours.toLowerCase()}`;
}

/** Lists the seven days from today, so that dated exceptions appear in place of their weekday. */
export function renderHours(timetable: Timetable, now: Date): Markup {
  const today = lagosDate(now);
  const entries = datesBetween(today, shiftDate(today, 1, 'week')).map((date) => {
    const dayName = date === today ? 'Today' : formatDate(date, 'dddd');
    const exceptionLabel = timetable.exceptions.find((exception) => exception.date === date)?.label;
    return {
      label: exceptionLabel ? `${dayName} (${exceptionLabel})` : dayName,
      value: date === today ? describeHoursToday(timetable, now) : describeHours(timetable, date),
    };
  });
  return html`<section class="card">
    <h2>Opening hours</h2>
    ${renderLabelledValues(entries)}
  </section>`;
}

/** Shows thumbnails, so a full-size photo is downloaded only when it is tapped. */
export function renderPhotos(photoUrls: string[]): Markup {
  const items = photoUrls.map(
    (url, index) =>
      html`<li>
        <a href="${url}"
          ><img
            src="${getThumbnailUrl(url)}"
            alt="Photo ${index + 1}"
            width="108"
            height="108"
            loading="lazy"
        /></a>
      </li>`,
  );
  return html`<ul class="photos" aria-label="Photos">
    ${items}
  </ul>`;
}

export function renderContact({ business, branch }: Storefront): Markup {
  const { address, area, phone, whatsapp, email } = branch;
  return html`<section class="card">
    <h2>About us</h2>
    ${business.description && html`<p>${business.description}</p>`}
    <div>
      <b>${address}</b>
      <p class="caption">${area}</p>
    </div>
    <div class="actions">
      <a class="button grey" href="tel:${phone}">Call ${formatPhone(phone)}</a>
      ${whatsapp && html`<a class="button grey" href="whatsapp://send?phone=${whatsapp.replace('+', '')}">WhatsApp</a>`}
      ${email && html`<a class="button grey" href="mailto:${email}">E-mail</a>`}
    </div>
  </section>`;
}
