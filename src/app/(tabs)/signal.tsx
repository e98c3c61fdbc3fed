export { ConnectionScreen as default } from "~/components/connection/ConnectionScreen";
