import { createLogger, unwrapQueryError } from './logger';
import { parseCommand } from './moderation/commands';
import { closeContext, openContext } from './open-context';
import { parseSettings } from './settings';
import { systemClock } from './time';

async function runModeration(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  const settings = parseSettings(process.env);
  const context = await openContext({
    settings,
    clock: systemClock,
    logger: createLogger('error'),
  });
  try {
    // JSON escapes control characters, so users' text cannot drive the terminal.
    console.log(
      JSON.stringify((await runCommand(context)) ?? { done: true }, null, 2),
    );
  } finally {
    await closeContext(context);
  }
}

runModeration().catch((error: unknown) => {
  console.error((unwrapQueryError(error) as Error).message);
  process.exit(1);
});
