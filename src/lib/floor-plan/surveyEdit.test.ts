import fc from "fast-check";

import { editScanContent, getScanContent } from "~/lib/database/scanContent";

import { buildAccessPoint, buildReading, buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { applyEdit, invertEdit } from "./surveyEdit";
import {
  createAddEdit,
  createDeleteEdit,
  createMoveEdit,
  createSaveAccessPointEdit,
} from "./surveyEditFactories";
import { appendUndoStep } from "./undoHistory";
import { writeSurveyEdit } from "./writeSurveyEdit";

const BSSIDS = ["a4:2b:b0:5e:10:01", "a4:2b:b0:5e:20:01", "a4:2b:b0:5e:30:01"];

function buildTimedReading(index) {
  const t = new Date(index * 1000).toISOString();
  return buildReading({ id: `reading${index}`, t, bssid: BSSIDS[index % BSSIDS.length] });
}

const CONTENT = buildScanContent({ readings: [0, 1, 2, 3].map(buildTimedReading) });

/** Each takes the records, the index of the step, and a number that chooses what it affects. */
const EDIT_FACTORIES = [
  (_, step) => createAddEdit({ readings: [buildTimedReading(10 + step)] }),
  (records, _, n) => createDeleteEdit(records, { table: "readings", id: `reading${n}` }),
  (records, _, n) => createDeleteEdit(records, { table: "accessPoints", id: `ap${n}` }),
  (records, step, n) =>
    createMoveEdit(records, { table: "readings", id: `reading${n}` }, { x: step, y: n }),
  (records, step, n) =>
    createMoveEdit(records, { table: "accessPoints", id: `ap${n}` }, { x: step, y: n }),
  (records, _, n) =>
    createSaveAccessPointEdit(
      records,
      buildAccessPoint({ id: `ap${n}`, number: n, bssids: [BSSIDS[n]] }),
    ),
];
const editSequences = fc.array(fc.tuple(fc.constantFrom(...EDIT_FACTORIES), fc.nat(2)), {
  size: "medium",
  maxLength: 20,
});

function runEdits(sequence) {
  let content = CONTENT;
  const edits = sequence.map(([createEdit, choice], step) => {
    const edit = createEdit(content, step, choice);
    content = applyEdit(content, edit);
    return edit;
  });
  return { content, edits };
}

it("restores the records and their order when any edits are undone", () => {
  fc.assert(
    fc.property(editSequences, (sequence) => {
      const { content, edits } = runEdits(sequence);
      expect(edits.map(invertEdit).reduceRight(applyEdit, content)).toEqual(CONTENT);
    }),
  );
});

it("stores the same records that it computes in memory", async () => {
  await fc.assert(
    fc.asyncProperty(editSequences, async (sequence) => {
      const { database } = await createTestServices({ scans: [CONTENT] });
      const { content, edits } = runEdits(sequence);
      for (const edit of edits)
        await editScanContent(database, "scan1", (transaction) =>
          writeSurveyEdit(transaction, edit),
        );
      expect({ ...(await getScanContent(database, "scan1")), scan: content.scan }).toEqual(content);
    }),
    { numRuns: 20 },
  );
});

it("keeps the identity of the lists that an edit does not touch", () => {
  const edit = createAddEdit({ accessPoints: [buildAccessPoint()] });
  expect(applyEdit(CONTENT, edit).readings).toBe(CONTENT.readings);
});

describe("appendUndoStep", () => {
  function countSteps(groupIds) {
    const steps = groupIds.map((groupId) => ({
      groupId,
      edit: createAddEdit({ readings: [buildReading()] }),
    }));
    return steps.reduce(appendUndoStep, []).length;
  }

  it("merges consecutive edits of one group", () => {
    expect(countSteps(["first", "first", "second"])).toBe(2);
  });

  it("keeps edits without a group apart", () => {
    expect(countSteps([undefined, undefined])).toBe(2);
  });
});
