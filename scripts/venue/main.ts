import { createRequire } from 'node:module';

import { fail, print } from './terminal';

interface Command {
  usage: string;
  does: string;
}

/**
 * A command's file is loaded on use, so that `check` does not wait for the database client.
 * `import()` is slower here, as it goes through the thread of Node's module hooks.
 */
const load = (name: string): { run(args: string[]): Promise<void> } =>
  createRequire(__filename)(`./${name}`);

const COMMANDS = new Map(
  Object.entries<Command>({
    check: {
      usage: 'FILE',
      does: "Lists a venue file's errors (exit 1) and warnings (exit 0).",
    },
    publish: {
      usage: 'FILE [--overwrite]',
      does: "Checks the file, then replaces that location's map. Needs SUPABASE_URL and SUPABASE_SECRET_KEY.",
    },
    code: {
      usage: 'LOCATION_ID [--revoke-earlier]',
      does: 'Issues an access code for a restricted location. Needs SUPABASE_URL and SUPABASE_SECRET_KEY.',
    },
    search: {
      usage: 'FILE QUERY… [--from SPACE_ID] [--accessible] [--json]',
      does: 'Lists what the Search screen would.',
    },
    route: {
      usage: 'FILE FROM TO [FROM TO…] [--accessible] [--json]',
      does: 'Lists the steps between two space ids.',
    },
  }),
);

const USAGE = [
  'Usage: npm run -s venue -- COMMAND',
  ...[...COMMANDS].flatMap(([name, { usage, does }]) => ['', `  ${name} ${usage}`, `    ${does}`]),
];

const asksForHelp = (word: string): boolean => word === '--help' || word === '-h';

async function main([name = '', ...args]: string[]): Promise<void> {
  if (name === 'help' || asksForHelp(name)) return USAGE.forEach(print);
  const command = COMMANDS.get(name);
  if (!command) {
    throw new Error([...(name ? [`There is no command "${name}".`] : []), ...USAGE].join('\n'));
  }

  const usage = `Usage: venue ${name} ${command.usage}`;
  if (args.some(asksForHelp)) return [usage, command.does].forEach(print);
  const { run } = load(name);
  await run(args).catch((error: NodeJS.ErrnoException) => {
    const isMisuse = String(error.code).startsWith('ERR_PARSE_ARGS');
    throw isMisuse ? new Error(`${error.message.split(/\.\s/)[0]}.\n${usage}`) : error;
  });
}

main(process.argv.slice(2)).catch(fail);
