import initializeSqlite from './sqlite/index.mjs';

/** Each database needs a file and a journal. */
const MAX_FILE_COUNT = 48;

const pendingPool = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: MAX_FILE_COUNT }),
);
const databases = new Map();

function handleRequest(pool, { name, sql, parameters }) {
  const path = `/${name}`;
  if (sql === null) {
    databases.get(path)?.close();
    databases.delete(path);
    pool.unlink(path);
    return [];
  }
  if (!databases.has(path)) {
    // This file system has no shared memory, so WAL works only with an exclusive lock.
    databases.set(path, new pool.OpfsSAHPoolDb(path).exec('pragma locking_mode = exclusive'));
  }
  return databases.get(path).selectObjects(sql, parameters.length > 0 ? parameters : undefined);
}

self.onmessage = async ({ data, ports: [replyPort] }) => {
  try {
    replyPort.postMessage({ rows: handleRequest(await pendingPool, data) });
  } catch (error) {
    replyPort.postMessage({ errorMessage: error.message });
  }
};
