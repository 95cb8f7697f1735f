import path from 'node:path';
import { parseArgs } from 'node:util';
import { OperatorError, runCommand } from './command';
import { isConnectionError } from './db/connectionErrors';
import { closeDatabase, openDatabase } from './db/database';
import { InvalidPayloadError, type Importer, type ImportReport } from './imports/importer';
import { FILE_IMPORTERS } from './imports/importers';
import { importFile } from './imports/importFile';
import { parseDatabaseUrl } from './settings';

const KINDS = Object.keys(FILE_IMPORTERS);
const USAGE = `Usage: npm run import -- ${KINDS.join('|')} [--encoding NAME] FILE...`;

interface ImportArguments {
  importer: Importer;
  fileNames: string[];
  encoding: string;
}

function parseArguments(): ImportArguments {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: { encoding: { type: 'string', default: 'utf-8' } },
    });
    const [kind = '', ...fileNames] = positionals;
    const importer = KINDS.includes(kind) && FILE_IMPORTERS[kind];
    if (!importer) throw new Error(`Unknown kind "${kind}".`);
    if (fileNames.length === 0) throw new Error('No file was given.');
    return { importer, fileNames, encoding: values.encoding };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

function printReport(fileName: string, { counts, warnings }: ImportReport): void {
  const totals = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`${fileName}: ${totals.join(', ')}`);
  for (const warning of warnings) console.log(`  ${warning}`);
}

runCommand(async () => {
  const { importer, fileNames, encoding } = parseArguments();
  // npm runs scripts from the project root and keeps the caller's directory in INIT_CWD.
  const workingDirectory = String(process.env.INIT_CWD ?? '.');
  const db = await openDatabase(parseDatabaseUrl(process.env));
  for (const fileName of fileNames) {
    try {
      const filePath = path.resolve(workingDirectory, fileName);
      printReport(fileName, await importFile(db, importer, filePath, encoding));
    } catch (error) {
      if (isConnectionError(error)) {
        throw new OperatorError(`${fileName}: the database connection was lost. Import it again.`);
      }
      if (!(error instanceof InvalidPayloadError)) throw error;
      console.error(`${fileName}: refused, nothing was changed. ${error.message}`);
      process.exitCode = 1;
    }
  }
  await closeDatabase(db);
});
