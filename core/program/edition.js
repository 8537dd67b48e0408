export const SAMPLE_CONGRESS_ID = 'fictional-sample-2027';

/** An edition names one published program. It has the shape of the reply to GET /program/version. */
export const editionOf = (snapshot) => ({
  congressId: snapshot.congress.id,
  version: snapshot.version,
  publishedAt: snapshot.publishedAt,
});

export const isSample = (edition) => edition.congressId === SAMPLE_CONGRESS_ID;

/**
 * The one rule that chooses between the bundled, the stored and the server's program. The publication time decides
 * before the version, so that a restored or rebuilt server, whose versions start lower, strands no device.
 */
export function supersedes(candidate, current) {
  if (!current) return true;
  if (isSample(candidate) !== isSample(current)) return isSample(current);
  const age = Date.parse(candidate.publishedAt) - Date.parse(current.publishedAt);
  return age === 0 ? candidate.version > current.version : age > 0;
}
