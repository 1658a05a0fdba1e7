export { default } from "@/screens/HandoverConfirmScreen";
