export { default } from "@/screens/ReassignScreen";
