// Constructing a formatter is slow on Hermes, so all tiles share these. They use the device locale.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'numeric',
  year: '2-digit',
});

function formatDay(date, now) {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  return (date.getFullYear() === now.getFullYear() ? dayFormat : dayAndYearFormat).format(date);
}

/** "Today, 18:41" or "8 Jan, 20:02" for the ISO string `createdAt`, which may be null. */
export function formatRecordingDate(createdAt, now = new Date()) {
  if (createdAt === null) {
    return 'Unknown date';
  }
  const date = new Date(createdAt);
  return `${formatDay(date, now)}, ${timeFormat.format(date)}`;
}

/** The length of the longest result in this locale, such as "Yesterday, 10:00 PM". */
export const RECORDING_DATE_MAX_LENGTH = formatRecordingDate(
  new Date(2000, 0, 1, 22).toISOString(),
  new Date(2000, 0, 2),
).length;
