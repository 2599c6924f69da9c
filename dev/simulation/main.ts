import { parseArgs } from 'node:util';
import { RealServer } from '../harness/RealServer';
import { runSimulation } from './runSimulation';

async function runMain(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(Date.now() % 1e6) },
      operations: { type: 'string', default: '100000' },
    },
  });
  console.log(`seed=${values.seed}`);
  const server = await RealServer.create();
  try {
    const violations = await runSimulation(server, Number(values.seed), Number(values.operations));
    const { lostValueCount, divergedRecordCount, duplicateRecordCount } = violations;
    console.log(
      `operation_count=${values.operations} lost_value_count=${lostValueCount} diverged_record_count=${divergedRecordCount} duplicate_record_count=${duplicateRecordCount}`,
    );
    process.exitCode = Object.values(violations).some(count => count > 0) ? 1 : 0;
  } finally {
    await server.dispose();
  }
}

runMain();
