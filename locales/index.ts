import * as de from "./de";
import * as en from "./en";
import * as es from "./es";
import * as fr from "./fr";
import * as it from "./it";
import * as pt from "./pt";

// The type check fails when a language lacks one of the English keys.
export const resources = { en, es, it, fr, de, pt } satisfies Record<string, typeof en>;
