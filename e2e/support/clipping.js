/** Text that runs out of its box or off the side, and controls that lie below the window with no way to scroll to them. */
export const findClipped = (page) =>
  page.evaluate(() => {
    const scrolls = (node, axis) =>
      Boolean(node) && (/auto|scroll/.test(getComputedStyle(node)[axis]) || scrolls(node.parentElement, axis));
    // On a phone the grid's header is moved along with its scroll view.
    const followsGrid = (node) => node.closest(':has(> [data-testid="timeline-down"])');
    const layer = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const root = layer ?? document.querySelector('main');
    const bottom = layer ? innerHeight : root.getBoundingClientRect().bottom;
    const clipped = [...root.querySelectorAll('*')].filter((node) => {
      const isText = [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE);
      if (!(isText || node.matches('button, input')) || !node.checkVisibility({ visibilityProperty: true }))
        return false;
      const box = node.getBoundingClientRect();
      const spills =
        isText && getComputedStyle(node).overflowX === 'visible' && node.scrollWidth > node.clientWidth + 1;
      return (
        spills ||
        ((box.left < -1 || box.right > innerWidth + 1) && !scrolls(node, 'overflowX') && !followsGrid(node)) ||
        (box.bottom > bottom + 1 && !scrolls(node, 'overflowY'))
      );
    });
    const sideways = document.documentElement.scrollWidth > innerWidth ? ['the page'] : [];
    return [...sideways, ...clipped.map((node) => node.ariaLabel ?? node.textContent)];
  });
