import dayjs from 'dayjs';

/** "Today", "Yesterday", "Jan 5", or "Jan 5, 2026" for another year. */
export function formatDay(timestamp) {
  const day = dayjs(timestamp);
  const today = dayjs();
  if (day.isSame(today, 'day')) {
    return 'Today';
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return 'Yesterday';
  }
  return day.format(day.isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

export const formatDayAndTime = timestamp =>
  `${formatDay(timestamp)}, ${dayjs(timestamp).format('h:mm A')}`;

export const formatCount = (count, noun, pluralNoun = `${noun}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
