import Encoding from 'encoding-japanese';

/** The text of a file, in the encoding that the library finds. What it gets wrong shows as garbled text in the cells. */
export const decodeText = (bytes) => Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
