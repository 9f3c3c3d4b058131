import { loadTimeline } from './timeline.js';

async function getSecondsUntil(control, time) {
  const { currentTime } = await control.get('/clock');
  return Math.ceil((time - new Date(currentTime)) / 1000);
}

/** Moves the clock to `time` unless it is already past it, so that history stays in order. */
async function advanceClockTo(control, time) {
  const seconds = await getSecondsUntil(control, time);
  if (seconds > 0) await control.advanceClock(seconds);
}

/**
 * Creates the demo data on a running instance: rewinds the clock, runs each event at its time, and
 * leaves the clock at the present. Every event receives the same context: the instance,
 * `currentTime`, and what earlier events added (`admin`, `driver` and `stations`).
 */
export async function runSeed(instance) {
  const { control } = instance;
  const context = { ...instance };
  const timeline = await loadTimeline(new Date());

  await control.advanceClock(await getSecondsUntil(control, timeline[0].eventTime));
  for (const { run, eventTime, fileName, daysAgo } of timeline) {
    await advanceClockTo(control, eventTime);
    context.currentTime = eventTime;
    try {
      await run?.(context);
    } catch (cause) {
      throw new Error(`The event with daysAgo ${daysAgo} in dev/seed/${fileName} failed`, {
        cause,
      });
    }
  }
  await advanceClockTo(control, new Date());

  await context.driver.client.delete('/auth/session');
  await control.post('/messages/clear');
}
