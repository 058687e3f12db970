import {createContext} from 'react';

// A text field in a sheet needs the sheet's own input, to rise with the keyboard.
export const InSheet = createContext(false);
