import {defineConfig, mergeConfig} from 'vite';
import {createViteConfig} from '../web/viteConfig.mjs';

export default defineConfig(environment =>
  mergeConfig(createViteConfig(environment), {
    publicDir: '../web/public',
    clearScreen: false,
    build: {outDir: '../build/preview'},
  }),
);
