import { clipped, linkOf, wordsOf } from '../_shared/rules/notices.js';
import { isoOf } from '../_shared/rules/time.js';

// At four bytes a character these stay inside the 4 KB that APNs and FCM allow.
const LONGEST_TITLE = 100;
const LONGEST_BODY = 640;

const formats = new Map();

/** A device names its own locale, so it may be anything. */
function knownLocale(locale) {
  try {
    return Intl.DateTimeFormat.supportedLocalesOf(locale)[0] ?? 'en-US';
  } catch {
    return 'en-US';
  }
}

function formatFor(locale) {
  if (!formats.has(locale)) {
    const intl = (options) => new Intl.DateTimeFormat(knownLocale(locale), { ...options, timeZone: 'UTC' });
    const [days, clock] = [intl({ weekday: 'short', month: 'short', day: 'numeric' }), intl({ timeStyle: 'short' })];
    const time = (siteTime) => clock.format(Date.parse(`2000-01-01T${siteTime}Z`));
    formats.set(locale, {
      date: (date) => days.format(Date.parse(date)),
      time,
      range: (start, end) => `${time(start)} – ${time(end)}`,
    });
  }
  return formats.get(locale);
}

const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** What the gateway is given for a notice, with dates and the clock as the device's locale writes them. */
export function payloadOf(notice, locale, staleAt) {
  const { heading, subject, lines, remark } = wordsOf(notice, formatFor(locale));
  return {
    id: String(notice.id),
    title: clipped(oneLine(`${heading}: ${subject}`), LONGEST_TITLE),
    subtitle: oneLine(notice.project_name),
    body: clipped([...lines, remark].filter(Boolean).map(oneLine).join('\n'), LONGEST_BODY),
    expires_at: isoOf(staleAt),
    data: linkOf(notice),
  };
}
