import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import type { Alignment } from "~/hooks/plan/useAlignment";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ScanContent } from "~/lib/database/records";
import { formatPlanSize } from "~/lib/floor-plan/formatPlanSize";
import { ALIGNMENT_TOOLS } from "~/lib/floor-plan/planAlignment";
import type { PlanImageFile } from "~/lib/floor-plan/planImport";
import { getPlanSize } from "~/lib/floor-plan/referenceLine";

import { AlignButtons } from "./AlignButtons";
import { AlignCanvas, TOOL_ICONS } from "./AlignCanvas";
import { EditorLayout } from "./EditorLayout";
import { Readout } from "./Readout";
import { useEditorViewport } from "./useEditorViewport";

interface AlignStepProps {
  header: ReactNode;
  content: ScanContent;
  image: PlanImageFile;
  alignment: Alignment;
  isBusy: boolean;
  onSave: () => void;
}

export function AlignStep({
  header,
  content,
  image,
  alignment,
  isBusy,
  onSave,
}: AlignStepProps): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const unitSystem = useUnitSystem();
  const viewport = useEditorViewport(alignment.viewBounds);
  const { tool, placement } = alignment;

  return (
    <EditorLayout
      header={header}
      canvas={
        <AlignCanvas viewport={viewport} content={content} image={image} alignment={alignment} />
      }
      footer={
        <>
          {tool === "rotate" ? (
            <Readout
              label={t("align.rotation")}
              value={`${Math.round(placement.rotationDeg) % 360}°`}
            />
          ) : (
            <Readout
              label={t("scale.planSize")}
              value={formatPlanSize(getPlanSize(image, placement.metersPerPx), unitSystem)}
            />
          )}
          <Button
            className="min-w-[120px]"
            label={t("common:save")}
            isBusy={isBusy}
            onPress={onSave}
          />
        </>
      }
    >
      <SegmentedControl
        accessibilityLabel={t("align.toolLabel")}
        segments={ALIGNMENT_TOOLS.map((value) => ({
          value,
          label: t(`align.tool.${value}`),
          icon: TOOL_ICONS[value],
        }))}
        value={tool}
        onChange={alignment.setTool}
      />
      <AlignButtons alignment={alignment} />
    </EditorLayout>
  );
}
