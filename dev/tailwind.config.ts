import config from '@doorsill/mobile/tailwind.config';

// With `media`, NativeWind's web runtime throws if the stylesheet loads after it. The setting
// affects only `dark:` classes, and the app has none.
export default { ...config, darkMode: 'class' };
