export { default } from "@/screens/ShipmentDetailScreen";
