import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const BASE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const EXTENSIONS = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this Babel plugin, animations freeze and report no error. */
function transformWorklets(include: RegExp): Plugin {
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        id: { include, exclude: /\/\.vite[^/]*\// },
        code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), transformWorklets(/\.[jt]sx?$/)],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [transformWorklets(/\/node_modules\/.*\.js$/)],
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      transform: { define: { __DEV__: 'true', global: 'globalThis' } },
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: 'build',
    chunkSizeWarningLimit: 4096,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(
        fileName => `${import.meta.dirname}/${fileName}`,
      ),
      moduleTypes: MODULE_TYPES,
    },
  },
}));
