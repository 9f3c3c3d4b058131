import { globSync } from 'node:fs';
import path from 'node:path';

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const BRASILIA_UTC_OFFSET = '-03:00';

/** Returns the event's instant: `time` in Brasília `daysAgo` days back, or `present` for day 0. */
function getEventTime({ daysAgo, time, delayMinutes = 0 }, present) {
  if (daysAgo === 0) return present;
  const day = dayjs.utc(present).subtract(daysAgo, 'day').utcOffset(BRASILIA_UTC_OFFSET);
  const instant = dayjs(`${day.format('YYYY-MM-DD')}T${time}${BRASILIA_UTC_OFFSET}`);
  return instant.add(delayMinutes, 'minute').toDate();
}

/** Returns the events that the files in `dev/seed` export, oldest first. */
export async function loadTimeline(present) {
  const timeline = [];
  for (const fileName of globSync('*.js', { cwd: path.dirname(import.meta.dirname) }).sort()) {
    const { default: events } = await import(`../${fileName}`);
    for (const event of events) {
      timeline.push({ ...event, fileName, eventTime: getEventTime(event, present) });
    }
  }
  return timeline.sort((first, second) => first.eventTime - second.eventTime);
}
