/** A phone scrolls on a thread of its own, which drawing does not hold up. */
export const useBlocksAhead = () => 0;
