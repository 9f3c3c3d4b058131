import { dropDatabase, executeSql, getDatabaseName, hasDatabase } from '../instance/database.js';
import { loadSettings } from '../instance/settings.js';
import { SetupError } from '../instance/SetupError.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const { DATABASE_URL: databaseUrl } = loadSettings();
  const databaseName = getDatabaseName(databaseUrl);
  if (!(await hasDatabase(databaseUrl))) {
    console.log(`Database ${databaseName} does not exist: nothing to reset.`);
    return;
  }

  // DATABASE_URL may come from the shell and name a database that these scripts never used.
  const schemas = await executeSql(
    databaseUrl,
    "SELECT FROM pg_namespace WHERE nspname = 'sandbox'",
  );
  if (schemas.rowCount === 0) {
    throw new SetupError(`Refusing to drop ${databaseName}: it has no sandbox schema`);
  }

  await dropDatabase(databaseUrl);
  console.log(`Dropped ${databaseName}. The next "npm run dev" creates new demo data.`);
});
