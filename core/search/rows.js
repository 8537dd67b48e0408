const PREVIEW_SIZE = 3;

/**
 * The groups of `search` as list rows: a 'heading', each 'result' shown, and 'more' under a group that is cut short.
 * A group shows whole if its type is among `expanded`, or if it is the only one.
 */
export function resultRows(groups, expanded) {
  const rows = [];
  for (const { type, count, ids } of groups) {
    // "Show all" would take as much room as the one result that it hides.
    const isLong = groups.length > 1 && count > PREVIEW_SIZE + 1;
    const isExpanded = isLong && expanded.includes(type);
    const isCut = isLong && !isExpanded;
    rows.push({ kind: 'heading', type, count, isExpanded });
    for (const id of ids(isCut ? PREVIEW_SIZE : count)) rows.push({ kind: 'result', type, id });
    if (isCut) rows.push({ kind: 'more', type, count });
  }
  return rows;
}
