interface Command {
  usage: string;
  /** Loaded on use, so that `check` does not wait for the database client. */
  load(): Promise<{ run(args: string[]): Promise<void> }>;
}

const COMMANDS = new Map<string, Command>([
  ['check', { usage: 'FILE', load: () => import('./check') }],
  ['publish', { usage: 'FILE [--overwrite]', load: () => import('./publish') }],
  ['code', { usage: 'LOCATION_ID [--revoke-earlier]', load: () => import('./code') }],
  [
    'search',
    {
      usage: 'FILE QUERY… [--from SPACE_ID] [--accessible] [--json]',
      load: () => import('./search'),
    },
  ],
]);

const USAGE = [
  'Usage: npm run -s venue -- COMMAND',
  ...Array.from(COMMANDS, ([name, { usage }]) => `  ${name} ${usage}`),
].join('\n');

async function main([name, ...args]: string[]): Promise<void> {
  if (name === 'help' || name === '--help' || args[0] === '--help') return console.log(USAGE);
  const command = COMMANDS.get(name ?? '');
  if (!command) throw new Error(name ? `There is no command "${name}".\n${USAGE}` : USAGE);
  const { run } = await command.load();
  await run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
