import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "~/components/ui/Icon";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { TextField } from "~/components/ui/TextField";
import { useFreshSample } from "~/hooks/signal/feed";
import type { AccessPoint } from "~/lib/database/records";
import { addBssid, formatNetworkId, parseNetworkId } from "~/lib/floor-plan/accessPointNetworkId";

interface NetworkIdFieldProps {
  text: string;
  otherAccessPoints: readonly AccessPoint[];
  showsError: boolean;
  onChange: (text: string) => void;
}

/** Offers the BSSID that the phone is connected to, unless an access point already has it. */
export function NetworkIdField({
  text,
  otherAccessPoints,
  showsError,
  onChange,
}: NetworkIdFieldProps): ReactElement {
  const { t } = useTranslation("survey");
  const currentBssid = useFreshSample()?.bssid ?? null;
  const result = parseNetworkId(text, otherAccessPoints);
  const networkId = result.error === null ? result.networkId : { bssids: [], ssid: null };
  const isOffered =
    currentBssid !== null &&
    ![networkId, ...otherAccessPoints].some(({ bssids }) => bssids.includes(currentBssid));

  function getErrorText(): string | null {
    if (result.error === "bssidInUse")
      return t("networkId.bssidInUse", { name: result.owner.name });
    return result.error && t(`networkId.${result.error}`);
  }

  return (
    <>
      <TextField
        label={t("networkId.label")}
        value={text}
        placeholder={t("networkId.placeholder")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        hint={t("networkId.hint")}
        error={showsError ? getErrorText() : null}
        onChangeText={onChange}
      />
      {isOffered && (
        <ListGroup>
          <ListRow
            icon="access-point"
            title={t("networkId.useCurrent")}
            description={currentBssid}
            trailing={<Icon name="plus-circle-outline" size={24} color="primary" />}
            onPress={() => onChange(formatNetworkId(addBssid(networkId, currentBssid)))}
          />
        </ListGroup>
      )}
    </>
  );
}
