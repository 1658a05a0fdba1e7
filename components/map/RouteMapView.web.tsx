// react-native-maps crashes a browser as it loads.
export { default } from "./RouteSketch";

export const HAS_STREET_MAP = false;
