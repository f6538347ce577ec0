// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import { BASE_CONFIG } from '@doorsill/mobile/app.config';

export default BASE_CONFIG;
