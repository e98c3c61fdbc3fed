import { useRef, useState } from "react";

import { usePermission } from "~/hooks/usePermission";
import { listPlanPages } from "~/lib/floor-plan/planFile";
import {
  createPagePreview,
  createPlanImage,
  isUncropped,
  NO_CROP,
  type PlanCrop,
  type PlanImageFile,
  type PlanPage,
} from "~/lib/floor-plan/planImport";
import type { ImageSource, PickedFile } from "~/services/imageImporter";
import { useServices } from "~/services/ServicesContext";

import { useImportTask, type ImportTask } from "./useImportTask";
import { useScaleForm, type ScaleForm } from "./useScaleForm";

interface OpenFile {
  fileName: string | null;
  pages: PlanPage[];
}

interface OpenPage extends OpenFile {
  page: PlanPage;
  preview: PlanImageFile;
  crop: PlanCrop;
  /** The result of `crop`, kept so that returning to an unchanged crop keeps the reference line. */
  image: PlanImageFile | null;
}

type DraftState =
  | { step: "source" }
  | ({ step: "page" } & OpenFile)
  | ({ step: "crop" } & OpenPage)
  | ({ step: "scale" } & OpenPage & { image: PlanImageFile });

export interface PlanDraft {
  state: DraftState;
  task: ImportTask;
  scaleForm: ScaleForm;
  /** Whether `returnToPreviousStep` would drop a crop, a line or a typed length. */
  losesWorkOnReturn: boolean;
  pickFile: (source: ImageSource) => Promise<void>;
  openPage: (file: OpenFile, page: PlanPage) => Promise<void>;
  changeCrop: (openPage: OpenPage, crop: PlanCrop) => void;
  applyCrop: (openPage: OpenPage) => Promise<void>;
  returnToPreviousStep: () => void;
}

/** The steps from a picked file to a cropped image with a reference line. Nothing is stored yet. */
export function usePlanDraft(): PlanDraft {
  const services = useServices();
  const cameraPermission = usePermission("camera");
  const task = useImportTask();
  const scaleForm = useScaleForm();
  const [state, setState] = useState<DraftState>({ step: "source" });
  const isPickingRef = useRef(false);

  async function loadPage({ fileName, pages }: OpenFile, page: PlanPage): Promise<DraftState> {
    const preview = await createPagePreview(services, page);
    return { step: "crop", fileName, pages, page, preview, crop: NO_CROP, image: null };
  }

  async function loadFile(pickedFile: PickedFile): Promise<DraftState> {
    const pages = await listPlanPages(services, pickedFile);
    const file = { fileName: pickedFile.fileName, pages };
    return pages.length > 1 ? { step: "page", ...file } : loadPage(file, pages[0]);
  }

  async function pickFile(source: ImageSource): Promise<void> {
    // A picker takes a moment to appear, and the system refuses a second one.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    task.setProblem(null);
    try {
      const status = source === "camera" ? await cameraPermission.request() : "granted";
      if (status !== "granted")
        return task.setProblem(status === "blocked" ? "cameraBlocked" : "cameraDenied");
      const pickedFile = await services.imageImporter.pickFile(source);
      if (pickedFile) void task.run(() => loadFile(pickedFile), setState);
    } catch {
      task.setProblem("pickerFailed");
    } finally {
      isPickingRef.current = false;
    }
  }

  async function applyCrop(openPage: OpenPage): Promise<void> {
    const { page, preview, crop, image } = openPage;
    if (image) return setState({ ...openPage, step: "scale", image });
    await task.run(
      () => createPlanImage(services, page, preview, crop),
      (newImage) => {
        scaleForm.setLine(null);
        setState({ ...openPage, step: "scale", image: newImage });
      },
    );
  }

  function changeCrop(openPage: OpenPage, crop: PlanCrop): void {
    task.cancel();
    setState({ ...openPage, step: "crop", crop, image: null });
  }

  function returnToPreviousStep(): void {
    task.cancel();
    task.setProblem(null);
    if (state.step === "scale") return setState({ ...state, step: "crop" });
    scaleForm.setLine(null);
    scaleForm.setLengthText("");
    const hasPageStep = state.step === "crop" && state.pages.length > 1;
    setState(hasPageStep ? { ...state, step: "page" } : { step: "source" });
  }

  const hasScaleInput = scaleForm.line !== null || scaleForm.lengthText !== "";
  return {
    state,
    task,
    scaleForm,
    losesWorkOnReturn: state.step === "crop" && (hasScaleInput || !isUncropped(state.crop)),
    pickFile,
    applyCrop,
    returnToPreviousStep,
    openPage: (file, page) => task.run(() => loadPage(file, page), setState),
    changeCrop,
  };
}
