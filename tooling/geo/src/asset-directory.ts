import path from "node:path";

export const ASSET_DIRECTORY = path.resolve(__dirname, "../../../apps/mobile/assets/geo");
