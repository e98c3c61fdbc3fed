import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { Project, ScanContent } from "~/lib/database/records";
import { createProgress } from "~/lib/export/progress";
import { buildWebPage } from "~/lib/export/web-page/buildWebPage";
import { useServices } from "~/services/ServicesContext";

import { useExportOptions } from "./useExportOptions";

interface WebPagePreview {
  /** Undefined while it is built, and after an error. */
  html: string | undefined;
  builtFraction: number;
  error: Error | null;
  retry: () => void;
}

/** The preview has no editor on either tier, because a WebView could not save the copy. */
export function useWebPagePreview(project: Project, content: ScanContent): WebPagePreview {
  const services = useServices();
  const options = useExportOptions();
  const [builtFraction, setBuiltFraction] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ["webPagePreview", content.scan, options.targetDbm, options.unitSystem],
    queryFn: ({ signal }) => {
      const progress = createProgress(signal, setBuiltFraction);
      return buildWebPage(services, { project, content, isPro: false, progress }, options);
    },
    gcTime: 0,
  });
  return { html: data, builtFraction, error, retry: () => void refetch() };
}
