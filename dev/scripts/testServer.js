import { runCargoWithDatabase } from './runCargoWithDatabase.js';
import { runScript } from './runScript.js';

await runScript(() => runCargoWithDatabase(['test', '--locked', ...process.argv.slice(2)]));
