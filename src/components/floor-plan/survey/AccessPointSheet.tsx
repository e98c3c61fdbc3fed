import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { FormSheet } from "~/components/ui/FormSheet";
import { TextField } from "~/components/ui/TextField";
import { playHaptic } from "~/hooks/haptics";
import { useDeleteItem } from "~/hooks/survey/useDeleteItem";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { createId } from "~/lib/database/createId";
import type { AccessPoint } from "~/lib/database/records";
import { formatNetworkId, parseNetworkId } from "~/lib/floor-plan/accessPointNetworkId";
import {
  createSaveAccessPointEdit,
  getNextAccessPointNumber,
} from "~/lib/floor-plan/surveyEditFactories";
import type { Point } from "~/lib/geometry/types";
import { MAX_NAME_LENGTH } from "~/lib/limits";
import { validateName } from "~/lib/scans/validateName";

import { NetworkIdField } from "./NetworkIdField";

export type AccessPointTarget =
  { kind: "newAccessPoint"; point: Point } | { kind: "accessPoint"; id: string };

interface AccessPointForm {
  target: AccessPointTarget;
  /** The stored access point, or the defaults of a new one. */
  original: AccessPoint;
  name: string;
  networkIdText: string;
  /** Errors appear once the user has tried to save. */
  isSubmitted: boolean;
}

interface AccessPointSheetProps {
  session: SurveySession;
  /** Null closes the sheet. */
  target: AccessPointTarget | null;
  onClose: () => void;
}

export function AccessPointSheet({
  session,
  target,
  onClose,
}: AccessPointSheetProps): ReactElement | null {
  const { t } = useTranslation(["survey", "common"]);
  const { accessPoints } = session.content;
  const deleteItem = useDeleteItem(session);
  const [form, setForm] = useState<AccessPointForm | null>(null);

  function getOriginal(newTarget: AccessPointTarget): AccessPoint | undefined {
    if (newTarget.kind === "accessPoint") return accessPoints.find(({ id }) => id === newTarget.id);
    const number = getNextAccessPointNumber(accessPoints);
    const name = t("accessPoint.defaultName", { number });
    const floorPlanId = session.floorPlan.id;
    return {
      id: createId(),
      floorPlanId,
      number,
      name,
      ...newTarget.point,
      bssids: [],
      ssid: null,
    };
  }

  if (target && target !== form?.target) {
    const original = getOriginal(target);
    if (original) {
      const networkIdText = formatNetworkId(original);
      setForm({ target, original, name: original.name, networkIdText, isSubmitted: false });
    }
  }
  if (form === null) return null;

  const { original, name, networkIdText, isSubmitted } = form;
  const isNew = form.target.kind === "newAccessPoint";
  const otherAccessPoints = accessPoints.filter(({ id }) => id !== original.id);
  const nameError = validateName(name);
  const updateForm = (changes: Partial<AccessPointForm>): void =>
    setForm((current) => current && { ...current, ...changes });

  async function saveAccessPoint(): Promise<void> {
    updateForm({ isSubmitted: true });
    const result = parseNetworkId(networkIdText, otherAccessPoints);
    if (nameError !== null || result.error !== null) return;
    const accessPoint = { ...original, name: name.trim(), ...result.networkId };
    const isStored = await session.editor.commitEdit((content) =>
      createSaveAccessPointEdit(content, accessPoint),
    );
    if (!isStored) return;
    playHaptic("success");
    onClose();
  }

  function deleteAccessPoint(): void {
    onClose();
    deleteItem({ table: "accessPoints", id: original.id });
  }

  return (
    <FormSheet
      isOpen={target !== null}
      onClose={onClose}
      hasUnsavedChanges={name !== original.name || networkIdText !== formatNetworkId(original)}
      overline={t("accessPoint.overline", { number: original.number })}
      title={t(isNew ? "accessPoint.addTitle" : "accessPoint.editTitle")}
      footer={
        <View className="flex-row gap-3">
          {!isNew && (
            <Button
              className="flex-1"
              variant="danger"
              label={t("common:delete")}
              onPress={deleteAccessPoint}
            />
          )}
          <Button
            className="flex-1"
            label={t("common:save")}
            onPress={() => void saveAccessPoint()}
          />
        </View>
      }
    >
      <TextField
        selectTextOnFocus
        label={t("common:name")}
        value={name}
        returnKeyType="done"
        error={
          isSubmitted && nameError
            ? t(`common:nameError.${nameError}`, { max: MAX_NAME_LENGTH })
            : null
        }
        onChangeText={(text) => updateForm({ name: text })}
      />
      <NetworkIdField
        text={networkIdText}
        otherAccessPoints={otherAccessPoints}
        showsError={isSubmitted}
        onChange={(text) => updateForm({ networkIdText: text })}
      />
    </FormSheet>
  );
}
