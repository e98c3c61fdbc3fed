import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ScrollScreen } from "~/components/navigation/Screen";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";

import { PACKAGE_LICENSES } from "./packageLicenses.generated";

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const [selection, setSelection] = useState({ index: 0, isOpen: false });
  const selectedPackage = PACKAGE_LICENSES[selection.index];
  return (
    <ScrollScreen
      header={
        <AppHeader overline={t("common:appName")} title={t("licenses.title")} onBack={goBack} />
      }
    >
      <Text className="text-secondary">{t("licenses.message")}</Text>
      <ListGroup>
        {PACKAGE_LICENSES.map(({ name, version, license }, index) => (
          <ListRow
            key={name}
            title={name}
            description={`${version} · ${license}`}
            onPress={() => setSelection({ index, isOpen: true })}
          />
        ))}
      </ListGroup>
      {selectedPackage && (
        <Sheet
          isOpen={selection.isOpen}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          overline={selectedPackage.license}
          title={selectedPackage.name}
        >
          {/* iOS draws nothing for a Text that is taller than the maximum texture size. */}
          {selectedPackage.text.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} selectable variant="caption">
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </ScrollScreen>
  );
}
