import { listBundleViolations } from "./bundle-violations";

const NATIVE_MAP_PATH = "/node_modules/react-native-maps/src/index.ts";

function buildBundle(overrides = {}) {
  return {
    platform: "ios",
    modulePaths: ["/apps/mobile/index.tsx", "/packages/domain/src/polls/latest/index.ts"],
    hasApiUrl: true,
    bytecodeByteCount: 7_500_000,
    ...overrides,
  };
}

describe("listBundleViolations", () => {
  test("accepts app modules and bytecode at the size limit", () => {
    expect(listBundleViolations(buildBundle())).toEqual([]);
  });

  test("reports bytecode over the size limit", () => {
    expect(listBundleViolations(buildBundle({ bytecodeByteCount: 7_500_001 }))).toEqual([
      "The ios bundle has 7500001 bytes of bytecode, over the limit of 7500000",
    ]);
  });

  test.each([
    "/dev/preview/demo-data/teams.ts",
    "/apps/mobile/test/fakes/fake-storage.ts",
    "/packages/domain/test/factories.ts",
    "/apps/mobile/app/matches/new.test.tsx",
  ])("reports the module %s", (modulePath) => {
    expect(listBundleViolations(buildBundle({ modulePaths: [modulePath] }))).toEqual([
      `The ios bundle contains the development module ${modulePath}`,
    ]);
  });

  test("reports a bundle that was built for another server", () => {
    expect(listBundleViolations(buildBundle({ hasApiUrl: false }))).toEqual([
      "The ios bundle does not contain the value of EXPO_PUBLIC_API_URL",
    ]);
  });

  test("accepts a library's own dev directory", () => {
    const bundle = buildBundle({ modulePaths: ["/node_modules/library/dev/index.js"] });

    expect(listBundleViolations(bundle)).toEqual([]);
  });

  test("reports react-native-maps on Android", () => {
    const bundle = buildBundle({ platform: "android", modulePaths: [NATIVE_MAP_PATH] });

    expect(listBundleViolations(bundle)).toEqual([
      "The android bundle contains react-native-maps, which is not linked on Android",
    ]);
  });

  test("accepts react-native-maps on iOS", () => {
    expect(listBundleViolations(buildBundle({ modulePaths: [NATIVE_MAP_PATH] }))).toEqual([]);
  });
});
