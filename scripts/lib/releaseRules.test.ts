import { findDevelopmentModules, findDevelopmentPackages, findUnusedFonts } from './releaseRules';

it("finds the project's development modules and ignores a package's dev directory", () => {
  const developmentModules = ['/dev/index.tsx', '/src/test/stubApi.ts', '/app/home.test.tsx'];
  const releaseModules = ['/src/device/index.ts', '/node_modules/expo/dev/index.js'];

  expect(findDevelopmentModules([...developmentModules, ...releaseModules])).toEqual(
    developmentModules,
  );
});

it("finds the server's development packages", () => {
  const developmentPackages = ['thumbstamp/server/dev', 'thumbstamp/server/test/fake'];

  expect(
    findDevelopmentPackages([...developmentPackages, 'thumbstamp/server/internal/ai']),
  ).toEqual(developmentPackages);
});

it('finds font weights and icon sets that the app does not import', () => {
  const appSource = "'@expo-google-fonts/noto-sans/400Regular' '@expo/vector-icons/Ionicons'";
  const usedFonts = [
    '/node_modules/@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    '/node_modules/@expo/vector-icons/build/Fonts/Ionicons.ttf',
  ];
  const unusedFonts = [
    '/node_modules/@expo-google-fonts/noto-sans/100Thin/NotoSans_100Thin.ttf',
    '/node_modules/@expo/vector-icons/build/Fonts/Feather.ttf',
  ];

  expect(findUnusedFonts([...usedFonts, ...unusedFonts], appSource)).toEqual(unusedFonts);
});
