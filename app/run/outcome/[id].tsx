export { default } from "@/screens/DeliveryOutcomeScreen";
