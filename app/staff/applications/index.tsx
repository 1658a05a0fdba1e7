export { default } from "@/screens/ApplicationsScreen";
