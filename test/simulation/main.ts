import { parseArgs } from 'node:util';
import { startVitest } from 'vitest/node';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '100' } },
});
const seeds = { from: Number(values.from), count: Number(values.seeds) };
if (!Object.values(seeds).every((number) => Number.isInteger(number) && number > 0)) {
  console.error('--from and --seeds take whole numbers above zero.');
  process.exit(2);
}

// Under Vitest, which compiles the backend's decorators.
const vitest = await startVitest('test', ['simulation.test.ts'], {
  root: `${import.meta.dirname}/../..`,
  run: true,
  reporters: ['dot'],
  provide: { seeds },
});
for (const file of vitest.state.getTestModules()) {
  for (const { name } of file.children.allTests('failed'))
    console.log(`Replay: npm run simulate -- --from ${name.replace('seed ', '')} --seeds 1`);
}
await vitest.close();
