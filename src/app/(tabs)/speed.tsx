export { SpeedTestScreen as default } from "~/components/speed-test/SpeedTestScreen";
