export * from "./accounts";
export * from "./events";
export * from "./onboarding";
export * from "./proof";
export * from "./runs";
export * from "./staff";
export * from "./tower";
export * from "./imports";
