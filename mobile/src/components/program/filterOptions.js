import { dayLabel } from '../timeline/TimelineToolbar.js';

/** The `{id, label, color}` values of each filter. A program without labels has no such filter. */
export function filterOptions(program, { t, text }) {
  const named = (record) => ({ id: record.id, label: text(record, 'name'), color: record.color });
  const usedRooms = new Set(program.sessions.flatMap((session) => session.roomIds));
  const labelIds = program.labels.map(named);
  return {
    days: program.days.map((day, index) => ({ id: day, label: dayLabel(t, day, index) })),
    categoryIds: program.categories.map(named),
    ...(labelIds.length > 0 && { labelIds }),
    roomIds: program.rooms.filter((room) => usedRooms.has(room.id)).map(named),
  };
}
