/** Metro's asset for each part of the engine, by name. build/main.ts writes the module. */
export const partAssets: Record<string, number>;
