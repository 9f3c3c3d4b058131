// Rewrites server/.sqlx from the queries and the migrations. Needs sqlx-cli.
import { runCargoWithDatabase } from './runCargoWithDatabase.js';
import { runScript } from './runScript.js';

await runScript(() =>
  runCargoWithDatabase(['sqlx', 'migrate', 'run'], ['sqlx', 'prepare', '--', '--all-targets']),
);
