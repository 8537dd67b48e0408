/** The page's drawing cannot grow, so it holds enough for a wide window and a few swipes. */
export const SPARE_COLUMNS = 14;
