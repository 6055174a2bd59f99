import { execFileSync } from 'node:child_process';
import path from 'node:path';

function calculateResults(deviceTimezone: string): {
  deviceOffsetMinutes: number;
  results: unknown[];
} {
  const scriptPath = path.join(__dirname, 'printDateResults.ts');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], {
    env: { ...process.env, TZ: deviceTimezone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const utcOutput = calculateResults('UTC');

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Africa/Cairo', 'America/Santiago'])(
  'a device in %s calculates the same results as one in UTC',
  (deviceTimezone) => {
    const output = calculateResults(deviceTimezone);
    expect(output.deviceOffsetMinutes).not.toBe(utcOutput.deviceOffsetMinutes);
    expect(output.results).toEqual(utcOutput.results);
  },
);
