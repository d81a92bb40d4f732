import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
});
