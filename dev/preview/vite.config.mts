import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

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

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    react(),
    babel({
      include: /\/src\/.*\.tsx?$/,
      presets: [
        {
          preset: { plugins: ['react-native-worklets/plugin'] },
          rolldown: { filter: { code: 'react-native-reanimated' } },
        },
      ],
    }),
  ],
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
