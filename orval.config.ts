import { defineConfig, type OutputOptions } from 'orval';

function getOutputOptions(fileName: string): OutputOptions {
  return {
    target: `src/networking/generated/${fileName}`,
    client: 'axios-functions',
    override: {
      mutator: { path: 'src/networking/sendRequest.ts', name: 'sendRequest' },
    },
  };
}

export default defineConfig({
  server: {
    input: 'server/api/openapi.yaml',
    output: getOutputOptions('server.ts'),
  },
  station: {
    input: 'server/api/station.yaml',
    output: getOutputOptions('station.ts'),
  },
});
