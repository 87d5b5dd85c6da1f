import { readDatabaseSettings } from './config/settings';
import { loadEnvironment, SettingsReader } from './config/settingsReader';
import { Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './utils/exitWithError';
import { addStaff } from './features/office/accounts/service';
import { createLogger } from './utils/logger';

const USAGE =
  'Usage: npm run admin -- add-staff <10-digit mobile number> <name of 2 to 60 characters>';

async function runCommand([command, ...words]: string[]): Promise<void> {
  // An unquoted number such as +91 98765 43210 arrives as several arguments.
  const nameIndex = words.findIndex((word) => /\p{L}/u.test(word));
  if (command !== 'add-staff' || nameIndex < 1) throw new Error(USAGE);
  const reader = new SettingsReader(loadEnvironment());
  const { databaseUrl, secretKey } = readDatabaseSettings(reader);
  reader.assertValid();

  const database = new Database(databaseUrl, createLogger('warn'));
  await migrateDatabase(database, secretKey);
  const user = await addStaff(
    { database, clock: Date },
    words.slice(0, nameIndex).join(' '),
    words.slice(nameIndex).join(' '),
  );
  console.log(`${user.name} (${user.phone}) is staff and can sign in at /app.`);
  await database.destroy();
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
