import { expect } from '@playwright/test';

export const block = (page, id) => page.getByTestId(`block-${id}`).first();

export const showDay = (page, number) => page.getByRole('radio', { name: new RegExp(`^Day ${number} `) }).click();

/** Scrolls the grid from side to side, and gives the id of every session that it drew. */
const sweep = (page) =>
  page.getByTestId(/^timeline(-across)?$/).evaluate(async (grid) => {
    const ids = new Set();
    const frame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    for (let x = 0; x < grid.scrollWidth; x += grid.clientWidth - 50) {
      grid.scrollLeft = x;
      await frame();
      await frame();
      for (const node of grid.querySelectorAll('[data-testid^="block-"]')) ids.add(node.dataset.testid.slice(6));
    }
    return [...ids].sort();
  });

export async function expectEverySessionOnTimeline(page, { days, sessions }) {
  for (const [index, day] of days.entries()) {
    await showDay(page, index + 1);
    const ids = sessions.filter((session) => session.start.startsWith(day)).map((session) => session.id);
    await expect.poll(() => sweep(page), { timeout: 60_000 }).toEqual(ids.sort());
  }
}
