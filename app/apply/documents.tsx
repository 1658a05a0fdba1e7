export { default } from "@/screens/DocumentUploadScreen";
