/** fast-check parameters. `PROPERTY_RUN_COUNT=2000 npm run test:app` searches more cases. */
export const PROPERTY_OPTIONS = {
  seed: 20_270_109,
  numRuns: Number(process.env.PROPERTY_RUN_COUNT || 100),
};
