const MAX_BYTECODE_BYTE_COUNT = 7_500_000;

const DEVELOPMENT_MODULE_PATTERN = /(^|\/)(dev|e2e|test)\/|\.(test|spec)\.[jt]sx?$/;

export interface Bundle {
  platform: string;
  /** The source map's `sources`, relative to the repository root. */
  modulePaths: string[];
  /** Whether the bundle contains the current value of EXPO_PUBLIC_API_URL. */
  hasApiUrl: boolean;
  /** Null for an export without Hermes bytecode. */
  bytecodeByteCount: number | null;
}

function isDevelopmentModule(modulePath: string): boolean {
  return !modulePath.includes("node_modules/") && DEVELOPMENT_MODULE_PATTERN.test(modulePath);
}

/** Returns one message for each release rule that the bundle violates. */
export function listBundleViolations({
  platform,
  modulePaths,
  hasApiUrl,
  bytecodeByteCount,
}: Bundle): string[] {
  const violations = modulePaths
    .filter(isDevelopmentModule)
    .map((modulePath) => `contains the development module ${modulePath}`);
  const hasNativeMap = modulePaths.some((modulePath) => modulePath.includes("/react-native-maps/"));
  if (platform === "android" && hasNativeMap) {
    violations.push("contains react-native-maps, which is not linked on Android");
  }
  if (!hasApiUrl) violations.push("does not contain the value of EXPO_PUBLIC_API_URL");
  if (bytecodeByteCount !== null && bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `has ${bytecodeByteCount} bytes of bytecode, over the limit of ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}
