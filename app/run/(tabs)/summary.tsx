export { default } from "@/screens/DaySummaryScreen";
