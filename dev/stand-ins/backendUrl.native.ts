import Constants from 'expo-constants';

import { BACKEND_PORT } from '../backend/ports';

/** The backend runs on the machine that serves the bundle. */
export const backendUrl = `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${BACKEND_PORT}`;
