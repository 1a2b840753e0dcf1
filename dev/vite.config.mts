import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

/** The `.web` extensions select the libraries' own web builds. The app has no such file. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const SCRIPT_PATTERN = /\.[jt]sx?$/;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\//;

/** Runs the Babel plugin that Metro runs on the phone, so that animations find their inputs. */
function createWorkletPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      const mayHaveWorklets =
        !filename.includes('node_modules') || WORKLET_LIBRARY_PATTERN.test(filename);
      if (!SCRIPT_PATTERN.test(filename) || !mayHaveWorklets) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletPlugin()],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    server: { host: '127.0.0.1', port: 5173 },
    preview: { host: '127.0.0.1' },
    build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  };
});
