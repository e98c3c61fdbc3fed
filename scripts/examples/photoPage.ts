/** Runs in Chromium: draws the simulated house from each viewpoint. */
import * as THREE from "three";

import { buildShadowMesh, buildWorldMesh } from "../../dev/simulation/buildWorldMesh";
import { getRoutePose } from "../../dev/simulation/routes";
import { SHADOW_SHADERS, WORLD_SHADERS } from "../../dev/simulation/worldShaders";
import { PHOTO_VIEWPOINTS } from "./photoViewpoints";

const WIDTH_PX = 1024;
const HEIGHT_PX = 768;
const FIELD_OF_VIEW_DEG = 55;
const JPEG_QUALITY = 0.8;

function createScene(): THREE.Scene {
  const world = buildWorldMesh();
  const worldGeometry = new THREE.BufferGeometry()
    .setAttribute("position", new THREE.BufferAttribute(world.positions, 3))
    .setAttribute("normal", new THREE.BufferAttribute(world.normals, 3))
    .setAttribute("finish", new THREE.BufferAttribute(world.finishes, 4));
  const shadows = buildShadowMesh();
  const shadowGeometry = new THREE.BufferGeometry()
    .setAttribute("position", new THREE.BufferAttribute(shadows.positions, 3))
    .setAttribute("footprint", new THREE.BufferAttribute(shadows.footprints, 4));

  const scene = new THREE.Scene();
  scene.background = new THREE.Color("#C2DBED");
  return scene.add(
    new THREE.Mesh(worldGeometry, new THREE.ShaderMaterial(WORLD_SHADERS)),
    new THREE.Mesh(
      shadowGeometry,
      new THREE.ShaderMaterial({ ...SHADOW_SHADERS, transparent: true, depthWrite: false }),
    ),
  );
}

/** Returns a JPEG data URI for each of PHOTO_VIEWPOINTS. */
export function renderPhotos(): string[] {
  const scene = createScene();
  const renderer = new THREE.WebGLRenderer({ antialias: true });
  renderer.setSize(WIDTH_PX, HEIGHT_PX);
  const camera = new THREE.PerspectiveCamera(FIELD_OF_VIEW_DEG, WIDTH_PX / HEIGHT_PX);
  return PHOTO_VIEWPOINTS.map(({ routeTimeS, target }) => {
    camera.position.copy(getRoutePose("groundFloor", routeTimeS).position);
    camera.lookAt(target.x, target.y, target.z);
    renderer.render(scene, camera);
    return renderer.domElement.toDataURL("image/jpeg", JPEG_QUALITY);
  });
}
