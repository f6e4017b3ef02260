import { simulateSeed } from './simulate-seed';

const USAGE = 'Usage: npm run simulate:sync -- <first seed> <seed count>';

async function main([firstArgument = '1', countArgument = '100']: string[]): Promise<number> {
  if (!/^\d{1,9}$/.test(firstArgument) || !/^[1-9]\d{0,8}$/.test(countArgument)) {
    console.error(`${USAGE}\nBoth are integers, and the count is at least 1.`);
    return 2;
  }
  const [firstSeed, seedCount] = [Number(firstArgument), Number(countArgument)];

  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const failure = await simulateSeed(seed);
    if (failure === null) continue;
    failedSeeds.push(seed);
    console.log(`Seed ${seed} failed: ${failure}`);
  }
  const failureCount = failedSeeds.length;
  console.log(JSON.stringify({ firstSeed, seedCount, failureCount, failedSeeds }));
  return failureCount === 0 ? 0 : 1;
}

// A deadlock empties the event loop before `main` resolves, and must not pass for success.
process.exitCode = 1;
void main(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
