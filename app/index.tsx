export { default } from "@/components/RoleGuard";
