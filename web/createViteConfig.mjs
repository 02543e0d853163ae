import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';

// React Native libraries keep their browser code in .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// Some of them also publish JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'};

/** Compiles animation and gesture callbacks, as babel.config.js does for Metro. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.jsx?$/,
          exclude:
            /node_modules\/(?!react-native-(gesture-handler|keyboard-controller))/,
        },
        code: /from ['"]react-native-(reanimated|gesture-handler)['"]|['"]worklet['"]/,
      },
      handler: (code, filename) =>
        transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        }).then(result => ({code: result.code, map: result.map})),
    },
  };
}

/** The Vite configuration that renders the app's screens in a browser. */
export function createViteConfig({mode}) {
  return {
    plugins: [createWorkletsPlugin(), react()],
    define: {
      __DEV__: JSON.stringify(mode !== 'production'),
      global: 'globalThis',
    },
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {moduleTypes: MODULE_TYPES},
    },
  };
}
