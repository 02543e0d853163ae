import {defineConfig, mergeConfig} from 'vite';
import {createViteConfig} from './createViteConfig.mjs';

export default defineConfig(environment =>
  mergeConfig(createViteConfig(environment), {
    base: '/app/',
    build: {outDir: '../build/desktop'},
  }),
);
