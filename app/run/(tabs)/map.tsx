export { default } from "@/screens/RouteMapScreen";
