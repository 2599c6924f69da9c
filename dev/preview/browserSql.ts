import type { SqlDriver } from '../../src/services/platform/types';
import { checkSingleStatement } from '../fakes/checkSingleStatement';
import type { SqlRequest, SqlResponse } from './sqlWorker';

const worker = new Worker(new URL('./sqlWorker.ts', import.meta.url), { type: 'module' });

function callWorker(request: SqlRequest): Promise<unknown[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<SqlResponse>) => {
      port1.close();
      return 'error' in data ? reject(new Error(data.error)) : resolve(data.rows);
    };
    worker.postMessage(request, [port2]);
  });
}

/** SQLite in a worker, stored in the origin's private file system. It opens in one tab at a time. */
export const browserSql: SqlDriver = {
  open: async name => ({
    async execute(sql, parameters) {
      checkSingleStatement(sql);
      return callWorker({ name, sql, parameters: [...parameters] });
    },
    async close() {
      await callWorker({ name, sql: null, parameters: [] });
    },
  }),
};
