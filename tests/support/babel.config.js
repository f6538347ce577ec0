// The app's preset without NativeWind's, which has no effect without Metro's compiled stylesheet.
module.exports = { presets: ['babel-preset-expo'] };
