import { refusedUploadSchema } from '@congress/core/publishing/schema.js';
import { staffCalls } from '../../api/staff.js';
import { saveFile, uploadForm } from '../../platform/staffFiles.js';
import { selectSnapshot } from '../program/slice.js';
import { ask } from './calls.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const MAX_UPLOAD_MB = 164;

/** `kind` is 'template', or 'workbook' for the published program. */
export const downloadWorkbook = (kind) => async (dispatch, getState) => {
  const bytes = await dispatch(ask(staffCalls.workbook(kind)));
  const congress = selectSnapshot(getState()).congress.id.replace(/[^\w-]/g, '_');
  await saveFile({ name: kind === 'template' ? 'template.xlsx' : `${congress}.xlsx`, type: XLSX, content: bytes });
};

const isImage = ({ name }) => /\.(png|jpe?g|webp)$/i.test(name);
const isArchive = ({ name }) => /\.zip$/i.test(name);

/** The files to send once `added` have been chosen: a corrected workbook keeps its images, and images their workbook. */
export function combineFiles(earlier, added) {
  if ([...earlier, ...added].some(isArchive)) return added;
  const staying = added.every(isImage) ? earlier : earlier.filter(isImage);
  return [...staying.filter((file) => !added.some(({ name }) => name === file.name)), ...added];
}

/** Resolves to null once the files are the draft, or to the faults that the server found in them. */
export const uploadWorkbook =
  (files, { hidden, onSent }) =>
  async (dispatch) => {
    if (files.reduce((sum, { size }) => sum + size, 0) > MAX_UPLOAD_MB * 1024 * 1024) {
      throw Object.assign(new Error('The upload is too large'), { code: 'too_large' });
    }
    const headers = { 'Content-Type': 'multipart/form-data' };
    try {
      await dispatch(ask(staffCalls.upload, { body: uploadForm(files), params: { hidden }, headers, onSent }));
      return null;
    } catch (error) {
      if (error.code === 'invalid_workbook') return refusedUploadSchema.parse(error.body);
      throw error;
    }
  };
