import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const define = { global: 'globalThis', __DEV__: 'true' };
// react-native-flash-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const address = {
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};
const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

// Without the worklets transform, animated styles never update.
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\/src\/.*\.tsx?$/, code: 'react-native-reanimated' },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { ...define, 'import.meta.env.API_URL': JSON.stringify(apiUrl) },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions,
    // Without jsnext:main, which would load a second copy of moment beside its plugins' copy.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      moduleTypes,
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: address,
  preview: address,
});
