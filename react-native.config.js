module.exports = {
  dependencies: {
    // Only Android needs it, and its iOS code would require a location usage description.
    'react-native-wifi-reborn': { platforms: { ios: null } },
  },
};
