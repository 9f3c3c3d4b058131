import { loadTimeline } from './timeline.js';

/** Moves the clock to `time` unless it is already past it, so that history stays in order. */
async function advanceClockTo(control, time) {
  const { currentTime } = await control.get('/clock');
  if (time > new Date(currentTime)) await control.setClock(time);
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

  await control.setClock(timeline[0].eventTime);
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
