export { default } from "@/screens/PersonalDetailsScreen";
