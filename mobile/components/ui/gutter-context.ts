import { createContext } from 'react';

/** The page's horizontal padding in points: 16 on pushed pages, 20 on tabs. */
export const GutterContext = createContext(16);
