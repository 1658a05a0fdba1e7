export { default } from "@/screens/ApplicationStatusScreen";
