export { default } from "@/screens/RiderRunScreen";
