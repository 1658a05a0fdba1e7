import { installIfNeeded } from "./checkout.mjs";

installIfNeeded();
