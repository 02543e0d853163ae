import {defineConfig, mergeConfig} from 'vite';
import {createViteConfig} from '../web/createViteConfig.mjs';

export default defineConfig(environment =>
  mergeConfig(createViteConfig(environment), {
    publicDir: '../web/public',
    clearScreen: false,
    build: {outDir: '../build/preview'},
  }),
);
