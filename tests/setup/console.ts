import { format } from 'node:util';

// A test that expects a warning takes it over with `jest.spyOn(console, ...).mockImplementation()`.
const unexpected: string[] = [];

beforeEach(() => {
  for (const level of ['error', 'warn'] as const) {
    console[level] = (...parts: unknown[]) => {
      unexpected.push(`console.${level}: ${format(...parts)}`);
    };
  }
});

afterEach(() => {
  const messages = unexpected.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected output:\n\n${messages.join('\n\n')}`);
});
