import type { BuildOptions } from 'rolldown';

export default {
  cwd: import.meta.dirname,
  input: ['src/main.ts', 'src/index.ts'],
  platform: 'node',
  // Workspace packages are TypeScript, so they are bundled. The rest loads from node_modules.
  external: /^(?!@glomera\/|@oxc-project\/|[A-Za-z]:)[@\w]/,
  output: { dir: 'dist', sourcemap: true, chunkFileNames: '[name].js' },
} satisfies BuildOptions;
