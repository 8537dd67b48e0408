import { KINDS } from '@congress/core/folder/records.js';
import { useSelector } from 'react-redux';
import { selectIsUnlocked } from '../store/abstracts/slice.js';
import { selectFolder } from '../store/folder/folderSlice.js';

const hasRecords = (folder) => KINDS.some((kind) => Object.values(folder[kind]).some((record) => !record.deleted));

/** Whether the user has made or unlocked anything that another browser would lack. */
export const useHasOwnData = () => useSelector((state) => selectIsUnlocked(state) || hasRecords(selectFolder(state)));
