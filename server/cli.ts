import { MINUTE_MS } from '../contracts/calendar';
import { SIGN_IN_CODE_LIFETIME_MS } from '../contracts/limits';
import { readDatabaseSettings } from './config/settings';
import { loadEnvironment, SettingsReader } from './config/settingsReader';
import { Database } from './database/database';
import { migrateDatabase } from './database/migrate';
import { exitWithError } from './utils/exitWithError';
import { addStaff } from './features/office/accounts/service';
import { createStaffSignInCode } from './features/registry/auth/service';
import { createLogger } from './utils/logger';

const USAGE = `Usage: npm run admin -- add-staff <10-digit mobile number> <name of 2 to 60 characters>
       npm run admin -- create-sign-in-code <mobile number of a staff account>`;

/** Resolves with the text to print. */
type Command = (database: Database, secretKey: Buffer) => Promise<string>;

function parseCommand([commandName, ...words]: string[]): Command {
  // An unquoted number such as +91 98765 43210 arrives as several arguments.
  const nameIndex = words.findIndex((word) => /\p{L}/u.test(word));
  if (commandName === 'add-staff' && nameIndex >= 1)
    return async (database) => {
      const user = await addStaff(
        { database, clock: Date },
        words.slice(0, nameIndex).join(' '),
        words.slice(nameIndex).join(' '),
      );
      return `${user.name} (${user.phone}) is staff and can sign in at /app.`;
    };
  if (commandName === 'create-sign-in-code' && words.length > 0)
    return async (database, secretKey) => {
      const code = await createStaffSignInCode(
        { database, clock: Date },
        secretKey,
        words.join(' '),
      );
      return `Sign-in code: ${code}
It works once, within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. At /app, enter the number and press "Send code".
If the SMS fails, press "I have received a code".`;
    };
  throw new Error(USAGE);
}

async function runCommand(commandArguments: string[]): Promise<void> {
  const executeCommand = parseCommand(commandArguments);
  const reader = new SettingsReader(loadEnvironment());
  const { databaseUrl, secretKey } = readDatabaseSettings(reader);
  reader.assertValid();

  const database = new Database(databaseUrl, createLogger('warn'));
  await migrateDatabase(database, secretKey);
  console.log(await executeCommand(database, secretKey));
  await database.destroy();
}

await runCommand(process.argv.slice(2)).catch(exitWithError);
