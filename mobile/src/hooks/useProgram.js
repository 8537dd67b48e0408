import { useSelector } from 'react-redux';
import { selectProgram } from '../store/program/slice.js';

export const useProgram = () => useSelector(selectProgram);
