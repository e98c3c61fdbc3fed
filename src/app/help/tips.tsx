export { TipsScreen as default } from "~/components/help/TipsScreen";
