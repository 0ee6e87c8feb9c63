// Browsers have no UI runtime, so their bundle does without the text of every worklet.
const web = {
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform) === 'web' ? web : { presets: ['babel-preset-expo'] };
