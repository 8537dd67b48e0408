const PREVIEW_SIZE = 3;
const LONE_PREVIEW_SIZE = 20;

function groupRows({ key, type, isRest, count, ids }, shown, isExpanded = false) {
  return [{ kind: 'heading', group: key, type, isRest, count, isExpanded }].concat(
    ids(shown).map((id) => ({ kind: 'result', type, id })),
    shown < count ? { kind: 'more', group: key, type, count } : [],
  );
}

/**
 * The groups of `search` as list rows: a 'heading', the first 'result's, and 'more' under a group that is cut short.
 * Given the key of an `expanded` group, that group alone and in full.
 */
export function resultRows(groups, expanded) {
  const open = groups.find((group) => group.key === expanded);
  if (open) return groupRows(open, open.count, true);
  const preview = groups.length === 1 ? LONE_PREVIEW_SIZE : PREVIEW_SIZE;
  // "Show all" would take as much room as a single result that it hid.
  return groups.flatMap((group) => groupRows(group, group.count > preview + 1 ? preview : group.count));
}
