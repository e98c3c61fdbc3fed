export { PermissionsScreen as default } from "~/components/help/PermissionsScreen";
