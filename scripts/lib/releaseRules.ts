const DEVELOPMENT_MODULE = /^\/?(dev|e2e|scripts|src\/test)\/|^\/?(app|src)\/.*\.test\.tsx?$/;
const DEVELOPMENT_PACKAGE = /^thumbstamp\/server\/(dev|test)(\/|$)/;
const TEXT_FONT = /(@expo-google-fonts\/.+)\/[^/]+\.ttf$/;
const ICON_FONT = /@expo\/vector-icons\/.+\/([^/]+)\.ttf$/;
// expo-router 57 imports this icon font on Android. From 58 on, its expo-symbols is optional.
const ROUTER_FONT = 'MaterialSymbols_400Regular.ttf';

export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
}

export function findDevelopmentPackages(importPaths: string[]): string[] {
  return importPaths.filter((importPath) => DEVELOPMENT_PACKAGE.test(importPath));
}

/** Returns the font files in `modulePaths` whose weight or icon set `appSource` does not import. */
export function findUnusedFonts(modulePaths: string[], appSource: string): string[] {
  return modulePaths.filter((modulePath) => {
    if (!modulePath.endsWith('.ttf') || modulePath.endsWith(ROUTER_FONT)) return false;
    const specifier =
      TEXT_FONT.exec(modulePath)?.[1] ?? `@expo/vector-icons/${ICON_FONT.exec(modulePath)?.[1]}`;
    return !appSource.includes(`'${specifier}'`);
  });
}
