import { format } from 'node:util';

const messages: string[] = [];

for (const level of ['log', 'warn', 'error'] as const) {
  console[level] = (...values) => void messages.push(`console.${level}: ${format(...values)}`);
}

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) throw new Error(output);
});
