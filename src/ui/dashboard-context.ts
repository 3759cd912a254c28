import { createContext } from 'react';

/** True inside the TV's Home, where the status is a banner and the tiles form one row. */
export const DashboardContext = createContext(false);
