export { default } from "@/screens/TodaysRunScreen";
