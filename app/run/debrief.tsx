export { default } from "@/screens/DebriefScreen";
