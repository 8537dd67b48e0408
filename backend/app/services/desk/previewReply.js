import { listChanges } from '@congress/core/publishing/changeList.js';
import { questionsIn } from '../program/concerns.js';
import { propose, withChanges } from '../program/preview.js';

export const MOST_PROBLEMS_SENT = 1000;

async function warningsOf(draft, language) {
  const all = JSON.parse(draft?.warnings ?? '[]');
  const { wordProblem } = await import('../workbook/messages/index.js');
  const worded = (warning) => ({ ...warning, message: wordProblem(warning.code, warning.params, language) });
  return { warnings: all.slice(0, MOST_PROBLEMS_SENT).map(worded), warningCount: all.length };
}

/** The preview of the draft, or of a rollback to `version`, as `previewSchema` has it. */
export async function previewReply(db, { version, language }) {
  const proposal = await propose(db, { version });
  const { draft, before, after } = proposal;
  const preview = withChanges(proposal);
  const { hasDraft, congressId, congressName, nextVersion, totals, changes, makesPassword } = preview;
  return {
    ...{ hasDraft, congressId, congressName, nextVersion, totals, changes, makesPassword },
    draft: draft ? { id: draft.id, importedAt: draft.importedAt, by: draft.by } : null,
    ...(await warningsOf(draft, language)),
    ...questionsIn(preview, language),
    items: after ? listChanges(before, after, language) : [],
  };
}
