import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Client } from 'pg';
import { from as copyFrom, to as copyTo } from 'pg-copy-streams';

const COPY_LINE_PATTERN = /^(\\copy .*)$/m;
const COPY_PARTS_PATTERN = /^\\copy (.+) (FROM|TO) '([^']+)'(.*)$/i;

async function runCopyCommand(client: Client, line: string, files: ScriptFiles) {
  const match = COPY_PARTS_PATTERN.exec(line);
  if (!match) throw new Error(`Expected FROM or TO and a quoted file name on one line: ${line}`);
  const [, relation, direction, fileName, options] = match;

  if (direction.toUpperCase() === 'TO') {
    const output = client.query(copyTo(`COPY ${relation} TO STDOUT ${options}`));
    files.write(fileName, await readText(output));
    return { command: 'COPY', rowCount: output.rowCount };
  }
  const source = Readable.from([Buffer.from(files.read(fileName))]);
  const input = client.query(copyFrom(`COPY ${relation} FROM STDIN ${options}`));
  await pipeline(source, input);
  return { command: 'COPY', rowCount: input.rowCount };
}

interface ScriptFiles {
  read: (fileName: string) => string;
  write: (fileName: string, text: string) => void;
}

/** Runs SQL and `\copy` lines as psql does. Returns each statement's command and row count. */
export async function runPsqlScript(client: Client, script: string, files: ScriptFiles) {
  const results = [];
  for (const chunk of script.split(COPY_LINE_PATTERN).filter((chunk) => chunk.trim())) {
    const isCopyCommand = COPY_LINE_PATTERN.test(chunk);
    results.push(
      await (isCopyCommand ? runCopyCommand(client, chunk, files) : client.query(chunk)),
    );
  }
  return results.flat();
}
