module.exports = (api) => {
  const forWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: forWeb ? ['./scripts/babel-web-exports'] : [],
    // Paper's plugin turns its barrel import into one import per component, so the rest stay out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
