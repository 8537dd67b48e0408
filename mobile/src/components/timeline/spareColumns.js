/** Columns drawn beyond each edge, so that neither a swipe nor the Tab key outruns the drawing. */
export const SPARE_COLUMNS = 2;
