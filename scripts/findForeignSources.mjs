const PRODUCT_PATTERN =
  /^(index\.js$|App\.jsx$|app\.json$|src\/|domain\/|node_modules\/)/;
const BROWSER_PACKAGE_PATTERN = /node_modules\/(react-dom|react-native-web)\//;

/** Returns those of `sourcePaths`, relative to the project, that must not be in a release bundle. */
export const findForeignSources = sourcePaths =>
  sourcePaths.filter(
    sourcePath =>
      !PRODUCT_PATTERN.test(sourcePath) ||
      BROWSER_PACKAGE_PATTERN.test(sourcePath),
  );
