module.exports = {
  dependencies: {
    // toastify-react-native depends on it, but the app supplies its own icons.
    'react-native-vector-icons': { platforms: { android: null, ios: null } },
  },
};
