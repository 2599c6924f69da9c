import { execFileSync } from 'node:child_process';

// A process reads its time zone once, so each case needs a process of its own.
test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'LMP 2025-01-01 gives EDD Oct 8 in %s',
  zone => {
    const script = `
    const { formatCalendarDate, parseTypedDate } = require('./src/domain/dates.ts');
    const edd = require('./src/domain/dating.ts').calculateEdd({ lmp: parseTypedDate('01/01/2025') });
    process.stdout.write(formatCalendarDate(edd, 'MMM D, YYYY'));`;

    const output = execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
      env: { ...process.env, TZ: zone },
      encoding: 'utf8',
    });

    expect(output).toBe('Oct 8, 2025');
  },
);
