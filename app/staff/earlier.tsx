export { default } from "@/screens/EarlierDaysScreen";
