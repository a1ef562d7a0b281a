import { getErrorCode } from '@/lib/domain/errors';
import type { DevicePorts } from '@/lib/ports/dependencies';
import type { ServiceContext } from '@/lib/services/context';
import { startServices } from '@/lib/services/startup';
import { deleteOrphanedFiles } from '@/lib/services/storedFiles';

import { createTestContext, listStoredFiles } from './services';

/** Ids repeat between runs, so two runs of a use case produce the same rows and paths. */
function createIdSequence() {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
}

/** Makes write number `failingIndex` report a full disk. A failed file write leaves half a file. */
function injectWriteFailure(device: DevicePorts, connection, failingIndex: number) {
  const fault = { isEnabled: true, writeCount: 0 };
  const shouldFail = () => fault.isEnabled && fault.writeCount++ === failingIndex;
  const { run, execute } = connection;
  const failStatement = () => Promise.reject(new Error('database or disk is full'));
  connection.run = (sql, parameters) => (shouldFail() ? failStatement() : run(sql, parameters));
  connection.execute = (sql) => (sql === 'COMMIT' && shouldFail() ? failStatement() : execute(sql));

  const { writeFile, deleteFile } = device.documentFiles;
  device.documentFiles.deleteFile = (path) =>
    shouldFail() ? Promise.reject(new Error('ENOSPC')) : deleteFile(path);
  device.documentFiles.writeFile = async (path, bytes) => {
    if (!shouldFail()) return writeFile(path, bytes);
    await writeFile(path, bytes.slice(0, bytes.length / 2));
    throw new Error('ENOSPC');
  };
  return fault;
}

/** Relaunches, and returns every row outside the diagnostics log and the size of every file. */
async function readStateAfterRelaunch(device: DevicePorts) {
  await deleteOrphanedFiles(await startServices(device));
  const connection = await device.openConnection();
  const tables = {};
  for (const { name } of await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'diagnostic_events'"
  )) {
    tables[name] = await connection.query(`SELECT * FROM ${name}`);
  }
  const fileSizes = {};
  for (const path of await listStoredFiles(device)) {
    fileSizes[path] = (await device.documentFiles.readFile(path)).length;
  }
  return { tables, fileSizes };
}

function listReferencedPaths({ tables }) {
  const paths = Object.values(tables)
    .flat()
    .map((row) => row.file_path ?? row.logo_path);
  return Array.from(new Set(paths.filter(Boolean))).sort();
}

type Scenario<Input> = {
  /** Must store the same data on each call: build templates and forms outside it. */
  prepare?: (context: ServiceContext) => Promise<Input>;
  run: (context: ServiceContext, input: Input) => Promise<unknown>;
  overrides?: Partial<DevicePorts>;
};

async function runScenario({ prepare, run, overrides }: Scenario<unknown>, failingIndex: number) {
  const context = await createTestContext({ createId: createIdSequence(), ...overrides });
  const input = await prepare?.(context);
  const fault = injectWriteFailure(context, await context.openConnection(), failingIndex);
  const error = await run(context, input).then(
    () => null,
    (cause) => cause
  );
  fault.isEnabled = false;
  return {
    context,
    error,
    writeCount: fault.writeCount,
    state: await readStateAfterRelaunch(context),
  };
}

/**
 * Fails each database and file write of `scenario.run` in turn and relaunches. It asserts that rows
 * and files match, and passes `check` the state with the states before and after a successful run.
 */
export async function forEachWriteFailure<Input>(scenario: Scenario<Input>, check) {
  const { state: oldState } = await runScenario({ ...scenario, run: async () => undefined }, -1);
  const { state: newState, writeCount, error } = await runScenario(scenario, -1);
  expect(error).toBeNull();
  expect(newState).not.toEqual(oldState);

  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    const result = await runScenario(scenario, failingIndex);
    expect(Object.keys(result.state.fileSizes)).toEqual(listReferencedPaths(result.state));
    await check({ ...result, oldState, newState });
  }
}

/** Whichever write fails, the use case reports a full disk and changes nothing, or it completes. */
export function expectAtomicWrites<Input>(scenario: Scenario<Input>) {
  return forEachWriteFailure(scenario, ({ state, oldState, newState, error }) => {
    expect(state).toEqual(error ? oldState : newState);
    if (error) expect(getErrorCode(error)).toBe('notEnoughSpace');
  });
}
