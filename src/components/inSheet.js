import {createContext} from 'react';

// In a sheet, a ref that says whether it holds unsaved input. Elsewhere null.
export const InSheet = createContext(null);
