module.exports = api => {
  const testing = api.env('test')
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin keeps the components that we don't use out of the bundle.
    plugins: testing ? ['dynamic-import-node'] : ['react-native-paper/babel'],
  }
}
