import { messageOf } from './messages';
import { HELP, parseOptions } from './options';

// Each command is imported on demand, so that a preview does not wait for the build's libraries.
async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  switch (options.command) {
    case 'help':
      return console.log(HELP);
    case 'build':
      return (await import('./buildCatalogue')).buildCatalogue(options);
    case 'sheet':
      return (await import('./review/contactSheets')).contactSheets(options);
    case 'preview': {
      const clean = await (await import('./review/preview')).preview(options);
      if (!clean) process.exitCode = 1;
    }
  }
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
