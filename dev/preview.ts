import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin} from 'vite';
import svgr from 'vite-plugin-svgr';

const ROOT = path.join(__dirname, '..');
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...EXTENSIONS.map(each => `.web${each}`),
  ...EXTENSIONS,
  '.json',
];
// React Native's libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Without this Babel plugin, animations silently stand still. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\/src\/.*\.tsx$|react-native-gesture-handler\/.*\.js$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        retainLines: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
});

export interface PreviewService {
  url: string;
  isStandIn: boolean;
}

/** Vite's settings for the app in a browser. */
export function previewConfig(
  mode: 'development' | 'production',
  service: PreviewService,
): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    mode,
    configFile: false,
    root: path.join(ROOT, 'dev/browser'),
    cacheDir: path.join(ROOT, 'node_modules/.vite'),
    logLevel: 'error',
    plugins: [
      worklets(),
      react(),
      svgr({include: '**/*.svg', svgrOptions: {native: true}}),
    ],
    define: {...define, 'import.meta.env.SERVICE': JSON.stringify(service)},
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
        plugins: [worklets()],
      },
    },
    build: {
      rolldownOptions: {moduleTypes},
      assetsInlineLimit: 0,
      reportCompressedSize: false,
    },
  };
}
