import { imports } from '@rollbook/contract/imports';
import { parse } from 'csv-parse/sync';

/** Uploads a list and waits for its rehearsal, done again with `settings` if there are any. */
export async function rehearse(server, importer, bytes, settings) {
  const { id } = await importer.call(imports.upload, { file: { name: 'list.csv', bytes } });
  if (settings) await importer.call(imports.rehearse, { id, ...settings });
  const after = async (operation) => {
    if (operation) await importer.call(operation, { id });
    await server.runJobs();
    return importer.call(imports.get, { id });
  };
  return {
    ...(await after()),
    rows: async (list) => (await importer.call(imports.rows, { id, list, limit: 100 })).items,
    apply: () => after(imports.apply),
    undo: () => after(imports.undo),
  };
}

export async function bringIn(...args) {
  const run = await rehearse(...args);
  if (run.obstacle) throw new Error(run.obstacle.message);
  await run.apply();
  return run;
}

/** The exported roll as objects, without the owner who exports it. */
export async function rollOf({ owner }, filter) {
  const rows = parse(await owner.call(imports.exportRoll, filter), { bom: true, columns: true });
  return rows.filter((row) => row['E-mail'] !== owner.email);
}
