import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeTransaction } from '../../../database/transactions.js';
import { preparePassword, storePassword } from '../unlock/passwords.js';
import { readEdition } from './editions.js';
import { writeEdition } from './history.js';
import { waitForServers } from './freshness.js';

/** The sample congress, through the importer that any workbook goes through. */
export async function readSample() {
  const { writeSampleWorkbook } = await import('../../../database/seeders/sample/index.js');
  const { readWorkbook } = await import('../workbook/readWorkbook.js');
  const dir = await mkdtemp(join(tmpdir(), 'congress-sample-'));
  try {
    await writeSampleWorkbook(dir);
    return await readWorkbook(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Publishes the sample if nothing has been published. A waiting draft is left as it is. */
export async function loadSampleIfEmpty(db) {
  if (await readEdition(db)) return;
  const { storeImages } = await import('./drafts.js');
  const { programRow } = await import('./nextProgram.js');
  const sample = await readSample();
  const row = programRow(sample);
  const { hash } = await preparePassword(row.congressId);
  await writeTransaction(db, async (trx) => {
    if (await readEdition(trx)) return;
    await writeEdition(trx, row, { kind: 'sample' });
    await storeImages(trx, sample.images, { published: true });
    await storePassword(trx, row.congressId, hash);
  });
  await waitForServers();
}
