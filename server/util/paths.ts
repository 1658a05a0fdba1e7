import { resolve } from "node:path";

/** The checkout or the installed package: this file and the bundle both sit two folders below it. */
export const PACKAGE_ROOT: string = resolve(import.meta.dirname, "../..");
