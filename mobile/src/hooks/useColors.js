import { createContext, useContext } from 'react';
import { palettes } from '../styles/colors.js';

export const PaletteContext = createContext(palettes.light);

export const useColors = () => useContext(PaletteContext);
