import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { seedLocations } from '../../dev/demo/seedNetwork';
import { connectClient } from '../../server/src/db/database';
import { runPsqlScript } from '../support/psqlScript';
import { createTestDatabase } from '../support/testDatabase';

const PAGES_DIRECTORY = path.resolve(__dirname, '../../docs/staff');
const CODE_BLOCK_PATTERN = /^( *)```(sql|csv)\n([^]*?)^\1```$/gm;
const WRITE_COMMANDS = ['INSERT', 'UPDATE', 'DELETE', 'COPY'];

/** Each SQL block, with the nearest CSV block above it as the spreadsheet that it may load. */
function parseExamples(markdown: string) {
  const examples = [];
  let csvText = '';
  for (const [, indent, language, indentedCode] of markdown.matchAll(CODE_BLOCK_PATTERN)) {
    const code = indentedCode.replace(new RegExp(`^${indent}`, 'gm'), '');
    if (language === 'csv') csvText = code;
    else examples.push({ script: code, csvText });
  }
  return examples;
}

const pages = readdirSync(PAGES_DIRECTORY)
  .map((fileName) => ({
    fileName,
    examples: parseExamples(readFileSync(path.join(PAGES_DIRECTORY, fileName), 'utf-8')),
  }))
  .filter(({ examples }) => examples.length > 0);

let database;
let client;

beforeEach(async () => {
  database = await createTestDatabase();
  await seedLocations(database.db);
  client = await connectClient(database.url);
});

afterEach(async () => {
  await client.end();
  await database.drop();
});

test.each(pages)(
  'each example in $fileName runs, and each write affects a row',
  async ({ examples }) => {
    const writtenFiles = new Map<string, string>();
    const ineffectiveScripts = [];

    for (const { script, csvText } of examples) {
      const results = await runPsqlScript(client, script, {
        read: (fileName) => writtenFiles.get(fileName) ?? csvText,
        write: (fileName, text) => writtenFiles.set(fileName, text),
      });
      const writes = results.filter(({ command }) => WRITE_COMMANDS.includes(command));
      if (writes.some(({ rowCount }) => rowCount === 0)) ineffectiveScripts.push(script);
    }

    expect(ineffectiveScripts).toEqual([]);
  },
);
