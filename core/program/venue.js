/** Whether a floor map can point at a room. Only then is a link to the map offered. */
export const isOnMap = (room) => Boolean(room?.floorMapId && room.hotspot);

export const floorName = (floor, language) => (language === 'en' && floor.floorLabelEn) || floor.floorLabel;

/** Guide pages as `{kind, kindName, pages}`, one for each kind, in the order in which the kinds first appear. */
export function guideSections(guidePages) {
  const sections = new Map();
  for (const page of guidePages) {
    const { kind, kindName } = page;
    const key = `${kind} ${kindName}`;
    if (!sections.has(key)) sections.set(key, { kind, kindName, pages: [] });
    sections.get(key).pages.push(page);
  }
  return [...sections.values()];
}
