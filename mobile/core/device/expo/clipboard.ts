import { getStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../documents';

/** Reads an empty string if the user refuses the paste on iOS. */
export const clipboard: Clipboard = { readText: () => getStringAsync() };
