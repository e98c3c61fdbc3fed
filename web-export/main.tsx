import { render } from "preact";

import { ELEMENT_IDS } from "~/lib/export/web-page/pageHtml";

import { MapPage } from "./map/MapPage";
import { ModelPage } from "./model/ModelPage";
import { openedDocument } from "./pageFile";

const { model, content } = openedDocument;

render(
  model ? <ModelPage model={model} content={content} /> : <MapPage />,
  document.getElementById(ELEMENT_IDS.root)!,
);
