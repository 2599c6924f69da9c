import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RealServer } from '../../dev/harness/RealServer';
import { runSimulation } from '../../dev/simulation/runSimulation';

for (const seed of [1, 2, 3]) {
  test(`simulation with seed=${seed} loses, diverges and duplicates nothing`, async context => {
    const server = await RealServer.create();
    context.after(() => server.dispose());

    const violations = await runSimulation(server, seed, 1500);

    assert.deepEqual(violations, {
      lostValueCount: 0,
      divergedRecordCount: 0,
      duplicateRecordCount: 0,
    });
  });
}
