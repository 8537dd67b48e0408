const MB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 64 * MB,
  unpackedBytes: 128 * MB,
  // A .zip of a workbook with its images, packed and unpacked.
  uploadBytes: 164 * MB,
  archiveEntries: 5_000,
  rows: 100_000,
  columns: 500,
  cells: 5_000_000,
  cellLength: 20_000,
  lineLength: 1_000_000,
  // An .xlsx file stores repeated text once, so its size does not bound the text of its cells.
  sheetLength: 40_000_000,
  idLength: 100,
  // Every talk of the session lists them again, in previews, folders and calendars.
  roomsOfSession: 200,
  // The labels of a session, or the keywords of a talk.
  listedInCell: 50,
  talkMinutes: 600,
  // Every device reads all the terms before its first search, and looks for each spelling of one that is typed.
  termSets: 5_000,
  spellingsOfTerm: 30,
  termLength: 100,
  imageBytes: 10 * MB,
  imageSide: 8192,
  allImageBytes: 100 * MB,
};

export const megabytes = (bytes) => `${Math.ceil(bytes / MB)} MB`;

// toLocaleString would have every import wait for ICU to load.
export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
