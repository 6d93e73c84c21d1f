module.exports = (api) => {
  api.cache(true);
  // Paper's plugin turns its barrel import into one import per component, so the rest stay out of the bundle.
  return { presets: ['babel-preset-expo'], env: { production: { plugins: ['react-native-paper/babel'] } } };
};
