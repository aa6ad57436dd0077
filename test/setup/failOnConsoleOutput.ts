import { format } from 'node:util';

let unexpectedMessages: string[] = [];

// Plain assignment, so that `jest.restoreAllMocks` keeps the check and a test that expects a
// message can still replace the method with `jest.spyOn`.
for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    unexpectedMessages.push(`console.${method}: ${format(...values)}`);
  };
}

afterEach(() => {
  const messages = unexpectedMessages;
  unexpectedMessages = [];
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
});
