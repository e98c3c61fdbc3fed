import { fireEvent, screen } from "@testing-library/react-native";

import { buildAccessPoint, buildReading } from "../../../../test/builders/records";
import { advanceTime, press } from "../../../../test/support/render";
import {
  getStoredContent,
  getStoredReadings,
  matchPosition,
  openSurvey,
  setSignal,
  tapPlan,
  toFittedPoint,
} from "../../../../test/support/survey";
import { dragGesture, getDrawnReadingCount } from "../../../../test/support/viewport";

const LOBBY_BSSID = "a4:2b:b0:5e:10:01";
const OTHER_BSSID = "a4:2b:b0:5e:20:01";
const LOBBY = buildAccessPoint({ id: "lobby", name: "Lobby", x: 3, y: 3, bssids: [LOBBY_BSSID] });
const STUDIO = buildAccessPoint({ id: "studio", number: 2, name: "Studio", x: 20, y: 3 });

async function startAdding() {
  await press("Add AP", "radio");
  await tapPlan({ x: 12, y: 6 });
}

async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(10);
}

async function selectLobby() {
  await press("Edit", "radio");
  await tapPlan(LOBBY);
}

describe("adding an access point", () => {
  it("stores it at the tapped position with the next number", async () => {
    const services = await openSurvey({ accessPoints: [STUDIO] });
    await startAdding();
    await press("Save");
    expect((await getStoredContent(services)).accessPoints).toMatchObject([
      STUDIO,
      { ...matchPosition(12, 6), number: 3, name: "AP 3", bssids: [], ssid: null },
    ]);
  });

  it("offers the current BSSID as its network ID", async () => {
    const services = await openSurvey();
    await setSignal(services, { bssid: LOBBY_BSSID });
    await startAdding();
    await press(`Use the current BSSID, ${LOBBY_BSSID}`);
    await press("Save");
    expect((await getStoredContent(services)).accessPoints).toMatchObject([
      { bssids: [LOBBY_BSSID] },
    ]);
  });

  it("takes the readings of two BSSIDs typed in upper case and with dashes", async () => {
    await openSurvey({
      readings: [buildReading({ bssid: LOBBY_BSSID }), buildReading({ bssid: OTHER_BSSID })],
    });
    await startAdding();
    await typeInto("Name", "Hall");
    await typeInto("Network ID (optional)", "A4:2B:B0:5E:10:01, a4-2b-b0-5e-20-01");
    await press("Save");
    expect(screen.getByRole("radio", { name: "Hall, 2 readings" })).toBeOnTheScreen();
  });

  it.each([
    ["Name", " ", "Enter a name."],
    ["Network ID (optional)", "a4:2b:b0:5e:10", /A BSSID has six pairs/],
    ["Network ID (optional)", LOBBY_BSSID, "Lobby already has this BSSID."],
  ])("refuses %s %j and says why", async (label, text, message) => {
    const services = await openSurvey({ accessPoints: [LOBBY] });
    await startAdding();
    await typeInto(label, text);
    await press("Save");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await getStoredContent(services)).accessPoints).toEqual([LOBBY]);
  });
});

describe("an existing access point", () => {
  const reading = buildReading({ x: 9, y: 9, bssid: LOBBY_BSSID, apId: LOBBY.id });
  const openSurveyWithLobby = () => openSurvey({ accessPoints: [LOBBY], readings: [reading] });

  it("keeps its readings when it is renamed", async () => {
    await openSurveyWithLobby();
    await selectLobby();
    await press("Edit access point");
    await typeInto("Name", "Reception");
    await press("Save");
    expect(screen.getByRole("radio", { name: "Reception, 1 reading" })).toBeOnTheScreen();
  });

  it("moves with a drag and keeps its readings", async () => {
    const services = await openSurveyWithLobby();
    await selectLobby();
    await dragGesture("selected-item", toFittedPoint(LOBBY), toFittedPoint({ x: 7, y: 4 }));
    expect(await getStoredContent(services)).toMatchObject({
      accessPoints: [matchPosition(7, 4)],
      readings: [reading],
    });
  });

  it("leaves its readings unassigned when it is deleted", async () => {
    const services = await openSurveyWithLobby();
    await selectLobby();
    await press("Delete access point");
    expect(await getStoredContent(services)).toMatchObject({
      accessPoints: [],
      readings: [{ ...reading, apId: null }],
    });
  });

  it("gets its readings back when the deletion is undone", async () => {
    const services = await openSurveyWithLobby();
    await selectLobby();
    await press("Delete access point");
    await press("Undo");
    expect(await getStoredContent(services)).toMatchObject({
      accessPoints: [LOBBY],
      readings: [reading],
    });
  });
});

describe("the connected pick", () => {
  async function pickStudio() {
    const services = await openSurvey({ accessPoints: [LOBBY, STUDIO] });
    await setSignal(services, { bssid: OTHER_BSSID });
    await press("Access points");
    await press("Connected to Studio");
    await press("Close");
    return services;
  }

  it("assigns new readings that no network ID matches", async () => {
    const services = await pickStudio();
    await tapPlan({ x: 9, y: 9 });
    expect(await getStoredReadings(services)).toMatchObject([{ apId: STUDIO.id }]);
  });

  it("lapses when the BSSID changes, even if it changes back", async () => {
    const services = await pickStudio();
    await setSignal(services, { bssid: LOBBY_BSSID });
    await setSignal(services, { bssid: OTHER_BSSID });
    await tapPlan({ x: 9, y: 9 });
    expect(await getStoredReadings(services)).toMatchObject([{ apId: null }]);
  });
});

describe("an unmatched BSSID", () => {
  async function listUnmatchedBssid() {
    const readings = [buildReading({ bssid: OTHER_BSSID }), buildReading({ bssid: OTHER_BSSID })];
    const services = await openSurvey({ accessPoints: [LOBBY, STUDIO], readings });
    await press("Access points");
    return services;
  }

  it("is listed with its reading count", async () => {
    await listUnmatchedBssid();
    expect(screen.getByText(OTHER_BSSID)).toBeOnTheScreen();
    expect(screen.getByText("2 readings")).toBeOnTheScreen();
  });

  it("is assigned with its readings in one tap", async () => {
    const services = await listUnmatchedBssid();
    await press(`Assign ${OTHER_BSSID} to Studio`);
    expect(await getStoredContent(services)).toMatchObject({
      accessPoints: [LOBBY, { bssids: [OTHER_BSSID] }],
      readings: [{ apId: STUDIO.id }, { apId: STUDIO.id }],
    });
  });
});

describe("the filter", () => {
  async function filterByStudio() {
    const readings = [
      buildReading({ x: 3, dbm: -40, apId: LOBBY.id }),
      buildReading({ x: 6, dbm: -40, apId: LOBBY.id }),
      buildReading({ x: 20, dbm: -75, apId: STUDIO.id }),
    ];
    const services = await openSurvey({ accessPoints: [LOBBY, STUDIO], readings });
    await press("Studio, 1 reading", "radio");
    return services;
  }

  it("drives the dots", async () => {
    await filterByStudio();
    expect(getDrawnReadingCount()).toBe(1);
  });

  it("drives the statistics", async () => {
    await filterByStudio();
    await advanceTime(3500);
    expect(await screen.findByLabelText("Median: −75 dBm")).toBeOnTheScreen();
  });

  it("never decides a new reading's access point", async () => {
    const services = await filterByStudio();
    await setSignal(services, { bssid: LOBBY_BSSID });
    await tapPlan({ x: 12, y: 9 });
    expect(await getStoredReadings(services)).toContainEqual(
      expect.objectContaining({ dbm: -58, apId: LOBBY.id }),
    );
  });

  it("says so when it hides a new reading", async () => {
    await filterByStudio();
    await tapPlan({ x: 12, y: 9 });
    expect(screen.getByText("Saved, but hidden: the map shows only Studio.")).toBeOnTheScreen();
  });
});
