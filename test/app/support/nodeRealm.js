export const { globals: nodeGlobals, importModule: importPackage } =
  globalThis.nodeRealm;

/** Imports a file outside Jest's sandbox. `filePath` is relative to the project. */
export const importProjectFile = filePath =>
  importPackage(`../../../${filePath}`);
