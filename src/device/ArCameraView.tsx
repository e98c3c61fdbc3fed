export { NativeArCameraView as ArCameraView } from "../../modules/ar-tracking";
